from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from sqlalchemy.orm import Session, sessionmaker

from farpanel.domain.clock import Clock
from farpanel.gateways import Gateways
from farpanel.models.engine import create_database_engine
from farpanel.services.live_events import register_live_event_hooks
from farpanel.settings import Settings


@dataclass(frozen=True)
class ServiceContext:
    """The dependencies of one request, scheduler step or job."""

    session: Session
    settings: Settings
    gateways: Gateways
    get_now: Clock


class ServiceContextFactory:
    """Holds a process's connection pool, and creates each `ServiceContext` with its own session."""

    def __init__(self, settings: Settings, gateways: Gateways, clock: Clock) -> None:
        self.settings = settings
        self.gateways = gateways
        self.clock = clock
        self.engine = create_database_engine(settings.database_url, settings.database_pool_size)
        self._session_factory = sessionmaker(self.engine, expire_on_commit=False)
        register_live_event_hooks(self._session_factory)

    def create_context(self) -> ServiceContext:
        return ServiceContext(self._session_factory(), self.settings, self.gateways, self.clock)

    @contextmanager
    def open_context(self) -> Iterator[ServiceContext]:
        context = self.create_context()
        with context.session:
            yield context
