from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID


@dataclass
class LiveClient:
    socket_id: str
    user_id: UUID
    token_id: UUID
    # The ids of the user and of the devices whose events the client gets.
    subject_ids: set[UUID] = field(default_factory=set)
    is_access_loaded: bool = False


class Subscriptions:
    """The clients of this process. No method yields to another greenlet, so there is no lock."""

    def __init__(self) -> None:
        self._clients: dict[str, LiveClient] = {}
        self._socket_ids_by_subject_id: dict[UUID, set[str]] = {}

    def add_client(self, client: LiveClient) -> None:
        self._clients[client.socket_id] = client
        # A change of access must find the client even while its devices are being loaded for the first time.
        self.set_subject_ids(client.socket_id, {client.user_id})

    def remove_client(self, socket_id: str) -> None:
        self.set_subject_ids(socket_id, set())
        self._clients.pop(socket_id, None)

    def set_subject_ids(self, socket_id: str, subject_ids: set[UUID]) -> None:
        client = self._clients.get(socket_id)
        if client is None:
            return
        for subject_id in client.subject_ids - subject_ids:
            self._socket_ids_by_subject_id[subject_id].remove(socket_id)
            if not self._socket_ids_by_subject_id[subject_id]:
                del self._socket_ids_by_subject_id[subject_id]
        for subject_id in subject_ids:
            self._socket_ids_by_subject_id.setdefault(subject_id, set()).add(socket_id)
        client.subject_ids = subject_ids

    def get_clients(self, socket_ids: Collection[str]) -> list[LiveClient]:
        return [self._clients[socket_id] for socket_id in socket_ids if socket_id in self._clients]

    def list_clients(self) -> list[LiveClient]:
        return list(self._clients.values())

    def list_socket_ids(self, subject_id: UUID) -> list[str]:
        return list(self._socket_ids_by_subject_id.get(subject_id, ()))

    def has_subscribers(self, subject_id: UUID) -> bool:
        return subject_id in self._socket_ids_by_subject_id

    def has_clients(self) -> bool:
        return bool(self._clients)
