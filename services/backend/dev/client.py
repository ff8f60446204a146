"""An API client for tests and benchmarks that acts as one install."""

import secrets
from dataclasses import dataclass, field
from http.client import HTTPConnection
from uuid import UUID, uuid4

import httpx


def generate_token() -> str:
    return secrets.token_hex(10).upper()


def encode_upload(content: bytes) -> tuple[bytes, str]:
    """Return a multipart body whose `file` part is `content`, and its Content-Type."""
    request = httpx.Request("PUT", "/", files={"file": ("photo.jpg", content, "image/jpeg")})
    return request.read(), request.headers["Content-Type"]


@dataclass(frozen=True)
class PartialUpload:
    """A PUT whose body is not fully sent."""

    connection: HTTPConnection
    remaining_body: bytes

    def read_response(self) -> httpx.Response:
        response = self.connection.getresponse()
        content = response.read()
        self.disconnect()
        return httpx.Response(response.status, content=content)

    def finish(self) -> httpx.Response:
        self.connection.send(self.remaining_body)
        return self.read_response()

    def disconnect(self) -> None:
        self.connection.close()


@dataclass(frozen=True)
class InstallClient:
    http: httpx.Client
    install_id: UUID = field(default_factory=uuid4)
    token: str = field(default_factory=generate_token)

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}

    def get_photo_path(self, photo_id: UUID) -> str:
        return f"/photos/{self.install_id}/{photo_id}"

    def upload_photo(self, photo_id: UUID, content: bytes, **fields: str | bytes) -> httpx.Response:
        return self.http.put(
            self.get_photo_path(photo_id),
            headers=self.headers,
            data=fields,
            files={"file": ("photo.jpg", content, "image/jpeg")},
        )

    def start_upload(self, photo_id: UUID, content: bytes) -> PartialUpload:
        """Send the headers and the first half of the body."""
        body, content_type = encode_upload(content)
        middle_index = len(body) // 2
        headers = {"Content-Type": content_type, "Content-Length": str(len(body))}
        return self.send_partial_body(photo_id, headers, body[:middle_index], body[middle_index:])

    def send_partial_body(
        self, photo_id: UUID, headers: dict[str, str], body: bytes, remaining_body: bytes = b""
    ) -> PartialUpload:
        url = self.http.base_url
        connection = HTTPConnection(url.host, url.port, timeout=self.http.timeout.read)
        connection.request("PUT", self.get_photo_path(photo_id), body, self.headers | headers)
        return PartialUpload(connection, remaining_body)

    def download_photo(self, photo_id: UUID) -> httpx.Response:
        return self.http.get(self.get_photo_path(photo_id), headers=self.headers)

    def list_photos(self) -> httpx.Response:
        return self.http.get(f"/photos/{self.install_id}", headers=self.headers)

    def delete_photo(self, photo_id: UUID) -> httpx.Response:
        return self.http.delete(self.get_photo_path(photo_id), headers=self.headers)

    def delete_all_photos(self) -> httpx.Response:
        return self.http.delete(f"/photos/{self.install_id}", headers=self.headers)

    def get_current_install(self) -> httpx.Response:
        return self.http.get("/installs/current", headers=self.headers)
