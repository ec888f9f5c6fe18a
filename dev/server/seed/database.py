from sqlalchemy import select

from dev.server.seed.accounts import ACCOUNTS, PASSWORD
from dev.server.seed.alarms import seed_outages, seed_rules
from dev.server.seed.commands import seed_commands
from dev.server.seed.definitions import SITE_AGE
from dev.server.seed.devices import seed_device
from dev.server.seed.measurements import seed_measurements
from dev.server.seed.sites import SITES
from farpanel.models import Device, User
from farpanel.services.accounts.password_hashing import hash_password
from farpanel.services.context import ServiceContext


def seed_database_if_empty(context: ServiceContext) -> None:
    # Users cannot delete the test device, so a seeded database always has a device.
    if context.session.scalar(select(Device.id).limit(1)):
        return
    _seed_accounts(context)
    for definition in SITES:
        site = seed_device(context, definition, context.get_now())
        seed_rules(site)
        seed_outages(site)
        seed_measurements(site, seed_commands(site))
    context.session.commit()


def _seed_accounts(context: ServiceContext) -> None:
    password_hash = hash_password(PASSWORD)
    context.session.add_all(
        User(
            id=account.id,
            email=account.email,
            display_name=account.display_name,
            password_hash=password_hash,
            email_verified=True,
            created_at=context.get_now() - SITE_AGE,
        )
        for account in ACCOUNTS
    )
    context.session.flush()
