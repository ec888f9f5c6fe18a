from farpanel.api.blueprint import API_PREFIX


class ApiClient:
    """Calls the API as one user, with paths relative to the base path. Safe to use from several threads."""

    def __init__(self, app, token=None, user=None):
        self.app = app
        self.token = token
        self.user = user

    def send_request(self, method, path, **options):
        """`options` are the keyword arguments of the Flask test client."""
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return self.app.test_client().open(API_PREFIX + path, method=method, headers=headers, **options)

    def request(self, method, path, body=None, **query):
        return self.send_request(method, path, json=body, query_string=query or None)

    def get(self, path, **query):
        return self.request("GET", path, **query)

    def post(self, path, body=None):
        return self.request("POST", path, body)

    def put(self, path, body=None):
        return self.request("PUT", path, body)

    def patch(self, path, body):
        return self.request("PATCH", path, body)

    def delete(self, path, body=None, **query):
        return self.request("DELETE", path, body, **query)
