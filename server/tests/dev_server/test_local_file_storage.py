from io import BytesIO

import pytest
from flask import Flask

from dev.server.fakes import LocalFileStorage


@pytest.fixture
def storage(tmp_path):
    storage = LocalFileStorage(tmp_path, "http://localhost")
    storage.upload_file("exports/1.csv", BytesIO(b"1,2"), "text/csv")
    return storage


def download_file(storage, url):
    app = Flask(__name__)
    app.register_blueprint(storage.create_blueprint())
    return app.test_client().get(url, buffered=True)


def test_download_url_serves_the_file(storage):
    url = storage.create_download_url("exports/1.csv", "readings.csv", expires_in_seconds=60)

    assert download_file(storage, url).data == b"1,2"


def test_expired_download_url_is_refused(storage):
    url = storage.create_download_url("exports/1.csv", "readings.csv", expires_in_seconds=0)

    assert download_file(storage, url).status_code == 403


def test_truncated_download_url_is_refused(storage):
    url = storage.create_download_url("exports/1.csv", "readings.csv", expires_in_seconds=60)

    assert download_file(storage, url[:-4]).status_code == 403
