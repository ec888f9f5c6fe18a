def get_field_errors(response):
    """Return the error code of each refused field, which is no entry for an accepted request."""
    if response.status_code < 300:
        return {}
    assert response.status_code == 422
    return {field_name: error["code"] for field_name, error in response.json["fieldErrors"].items()}


def get_error(response):
    return response.status_code, response.json["code"]


def get_retry_after_seconds(response):
    assert response.status_code == 429
    return int(response.headers["Retry-After"])


def list_item_values(response, field_name):
    return [item[field_name] for item in response.json["items"]]
