from io import BytesIO

import httpx
import pytest

from dev.cluster.object_store import run_object_store
from farpanel.gateways.file_storage import FileStorageError, S3FileStorage

BUCKET = "exports"


@pytest.fixture(scope="module")
def s3_url():
    with run_object_store(BUCKET) as url:
        yield url


@pytest.fixture(scope="module")
def storage(s3_url):
    return create_storage(s3_url)


def create_storage(endpoint_url, bucket=BUCKET, **options):
    return S3FileStorage(
        endpoint_url=endpoint_url, bucket=bucket, access_key_id="key", secret_access_key="secret", **options
    )


def download_file(storage, key, file_name="readings.csv"):
    return httpx.get(storage.create_download_url(key, file_name, expires_in_seconds=60))


@pytest.mark.parametrize("size_bytes", [10, 9 * 1024 * 1024], ids=["single part", "multipart"])
def test_download_url_serves_the_uploaded_file(storage, size_bytes):
    content = b"x" * size_bytes
    storage.upload_file("device/uploaded.csv", BytesIO(content), "text/csv")

    response = download_file(storage, "device/uploaded.csv")

    assert response.content == content
    assert response.headers["Content-Type"].startswith("text/csv")


def test_file_name_is_percent_encoded_in_the_download_header(storage):
    storage.upload_file("named.csv", BytesIO(b"1"), "text/csv")

    response = download_file(storage, "named.csv", 'Kühl "2"\r\n.csv')

    assert response.headers["Content-Disposition"] == "attachment; filename*=UTF-8''K%C3%BChl%20%222%22%0D%0A.csv"


def test_download_url_is_signed_with_its_lifetime(storage):
    url = httpx.URL(storage.create_download_url("named.csv", "readings.csv", expires_in_seconds=300))

    assert url.params["X-Amz-Expires"] == "300"


def test_deleted_file_cannot_be_downloaded(storage):
    storage.upload_file("deleted.csv", BytesIO(b"1"), "text/csv")

    storage.delete_file("deleted.csv")

    assert download_file(storage, "deleted.csv").is_client_error


def test_upload_to_a_missing_bucket_raises_file_storage_error(s3_url):
    with pytest.raises(FileStorageError, match="NoSuchBucket"):
        create_storage(s3_url, bucket="missing").upload_file("readings.csv", BytesIO(b"1"), "text/csv")


def test_unresponsive_store_raises_file_storage_error_after_the_timeout(unresponsive_port):
    storage = create_storage(f"http://127.0.0.1:{unresponsive_port}", timeout_seconds=0.1)

    with pytest.raises(FileStorageError, match="timeout"):
        storage.delete_file("readings.csv")
