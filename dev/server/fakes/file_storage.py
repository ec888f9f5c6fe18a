import shutil
import time
from http import HTTPStatus
from pathlib import Path
from typing import IO
from urllib.parse import quote, unquote

from flask import Blueprint, Response, abort, request, send_file
from itsdangerous import BadData, URLSafeSerializer

from farpanel.gateways.file_storage import FileStorageError

DOWNLOAD_PATH = "/dev/files"


class LocalFileStorage:
    """Stores files in `directory`. While `error` is set, uploads and deletions raise it.

    Without `base_url`, a link uses the host of the current request, so that a phone can open it.
    """

    def __init__(self, directory: Path, base_url: str | None = None, signing_key: str = "local-file-storage") -> None:
        self.error: FileStorageError | None = None
        self._directory = directory
        self._base_url = base_url
        self._serializer = URLSafeSerializer(signing_key, salt="download-url")
        directory.mkdir(parents=True, exist_ok=True)

    def upload_file(self, key: str, stream: IO[bytes], content_type: str) -> None:
        if self.error:
            raise self.error
        with self._get_path(key).open("wb") as output_file:
            shutil.copyfileobj(stream, output_file)

    def create_download_url(self, key: str, file_name: str, expires_in_seconds: int) -> str:
        token = self._serializer.dumps([key, file_name, time.time() + expires_in_seconds])
        base_url = self._base_url or request.host_url
        return f"{base_url.rstrip('/')}{DOWNLOAD_PATH}/{token}"

    def delete_file(self, key: str) -> None:
        if self.error:
            raise self.error
        self._get_path(key).unlink(missing_ok=True)

    def list_keys(self) -> list[str]:
        return sorted(unquote(path.name) for path in self._directory.iterdir())

    def read_file(self, key: str) -> bytes:
        return self._get_path(key).read_bytes()

    def create_blueprint(self) -> Blueprint:
        """Return the route that serves the links of `create_download_url`."""
        blueprint = Blueprint("local_file_storage", __name__)
        blueprint.add_url_rule(f"{DOWNLOAD_PATH}/<token>", view_func=self._download_file)
        return blueprint

    def _download_file(self, token: str) -> Response:
        try:
            key, file_name, expires_at = self._serializer.loads(token)
        except BadData:
            abort(HTTPStatus.FORBIDDEN, "The signature of the download URL is invalid")
        if time.time() >= expires_at:
            abort(HTTPStatus.FORBIDDEN, "The download URL has expired")
        path = self._get_path(key)
        if not path.is_file():
            abort(HTTPStatus.NOT_FOUND, f"No file has the key {key!r}")
        return send_file(path, as_attachment=True, download_name=file_name)

    def _get_path(self, key: str) -> Path:
        return self._directory / quote(key, safe="")
