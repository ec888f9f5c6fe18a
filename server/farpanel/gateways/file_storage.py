"""Client of an S3-compatible object store."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO, Protocol
from urllib.parse import quote

import boto3
from boto3.exceptions import Boto3Error
from boto3.s3.transfer import TransferConfig
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

REQUEST_TIMEOUT_SECONDS = 10.0
MAX_ATTEMPT_COUNT = 2


class FileStorageError(Exception):
    """The object store refused a request or did not answer it."""


class FileStorage(Protocol):
    """Every method can raise `FileStorageError`."""

    def upload_file(self, key: str, stream: IO[bytes], content_type: str) -> None:
        """Store `stream` from its current position, in memory that does not grow with its size."""

    def create_download_url(self, key: str, file_name: str, expires_in_seconds: int) -> str:
        """Return a URL that needs no credentials and downloads the file as `file_name`."""

    def delete_file(self, key: str) -> None:
        """Delete the file. A missing `key` is not an error."""


class S3FileStorage:
    def __init__(
        self,
        *,
        endpoint_url: str,
        bucket: str,
        access_key_id: str,
        secret_access_key: str,
        region: str = "us-east-1",
        timeout_seconds: float = REQUEST_TIMEOUT_SECONDS,
    ) -> None:
        self._bucket = bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            region_name=region,
            config=Config(
                signature_version="s3v4",
                connect_timeout=timeout_seconds,
                read_timeout=timeout_seconds,
                retries={"mode": "standard", "total_max_attempts": MAX_ATTEMPT_COUNT},
                # Many S3-compatible stores reject the checksum trailers that boto3 adds by default.
                request_checksum_calculation="when_required",
            ),
        )

    def upload_file(self, key: str, stream: IO[bytes], content_type: str) -> None:
        with _translate_errors("Upload", key):
            self._client.upload_fileobj(
                stream,
                self._bucket,
                key,
                ExtraArgs={"ContentType": content_type},
                # Without threads, only one part is in memory at a time.
                Config=TransferConfig(use_threads=False),
            )

    def create_download_url(self, key: str, file_name: str, expires_in_seconds: int) -> str:
        disposition = f"attachment; filename*=UTF-8''{quote(file_name, safe='')}"
        parameters = {"Bucket": self._bucket, "Key": key, "ResponseContentDisposition": disposition}
        with _translate_errors("URL signing", key):
            return self._client.generate_presigned_url("get_object", Params=parameters, ExpiresIn=expires_in_seconds)

    def delete_file(self, key: str) -> None:
        with _translate_errors("Deletion", key):
            self._client.delete_object(Bucket=self._bucket, Key=key)


@contextmanager
def _translate_errors(operation: str, key: str) -> Iterator[None]:
    try:
        yield
    except (Boto3Error, BotoCoreError, ClientError) as error:
        raise FileStorageError(f"{operation} failed for key {key!r}: {error}") from error
