"""The administrator's commands: `flask --app farpanel.wsgi COMMAND`."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any

import click
from flask import Blueprint
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import OperationalError

from farpanel.api.context import get_context
from farpanel.api.schemas.channels import ChannelName, CtIndex, CtThreshold, IrPayload
from farpanel.api.schemas.fields import Serial, SixDigitCode
from farpanel.domain.channels import DEFAULT_CT_THRESHOLD_AMPERES
from farpanel.domain.enums import IrSlot
from farpanel.services.devices import shared_device
from farpanel.services.errors import ServiceError

blueprint = Blueprint("cli", __name__, cli_group=None)


def _create_validator(field_type: Any) -> Callable[[click.Context, click.Parameter, object], object]:  # noqa: ANN401
    """Return a parameter callback that normalizes and validates as the API does."""

    def validate_value(_context: click.Context, _parameter: click.Parameter, value: object) -> object:
        try:
            return None if value is None else TypeAdapter(field_type).validate_python(value)
        except ValidationError as error:
            raise click.BadParameter(error.errors()[0]["msg"]) from None

    return validate_value


@contextmanager
def _report_errors() -> Iterator[None]:
    try:
        yield
    except ServiceError as error:
        raise click.ClickException(error.message) from None
    except OperationalError as error:
        raise click.ClickException(f"database at DATABASE_URL is unavailable: {error.orig}") from None


@blueprint.cli.command("migrate")
@_report_errors()
def apply_migrations() -> None:
    """Apply the pending database migrations."""
    # Every API process imports this module, and Alembic takes 9 MB.
    from farpanel.migration import migrate_database

    migrate_database(get_context().settings.database_url)
    click.echo("The database schema is up to date.")


@blueprint.cli.command("register-test-device")
@click.argument("serial", callback=_create_validator(Serial))
@click.argument("pairing_code", callback=_create_validator(SixDigitCode))
@_report_errors()
def register_test_device(serial: str, pairing_code: str) -> None:
    """Claim a module as the test device, which anyone can command."""
    shared_device.register_shared_device(get_context(), serial, pairing_code)
    click.echo(f"Registered {serial} as the test device.")


@blueprint.cli.command("remove-test-device")
@_report_errors()
def remove_test_device() -> None:
    """Delete the test device with its records, and release its claim."""
    shared_device.remove_shared_device(get_context())
    click.echo("Removed the test device.")


@blueprint.cli.command("set-test-device-ir", context_settings={"show_default": True})
@click.option("--name", default="IR remote", callback=_create_validator(ChannelName), help="Name of the entry.")
@click.option(
    "--ct-index", type=int, required=True, callback=_create_validator(CtIndex), help="CT of the appliance: 0 or 1."
)
@click.option(
    "--ct-threshold",
    default=DEFAULT_CT_THRESHOLD_AMPERES,
    callback=_create_validator(CtThreshold),
    help="Current in amperes from which the appliance is on.",
)
@click.option("--on", callback=_create_validator(IrPayload), help="Base64 payload of the On code.")
@click.option("--off", callback=_create_validator(IrPayload), help="Base64 payload of the Off code.")
@click.option("--toggle", callback=_create_validator(IrPayload), help="Base64 payload of the Toggle code.")
@_report_errors()
def set_test_device_ir(name: str, ct_index: int, ct_threshold: float, **payload_options: str | None) -> None:
    """Create or replace the test device's IR entry. Give --toggle, or both --on and --off."""
    payloads = {IrSlot(slot): payload for slot, payload in payload_options.items() if payload is not None}
    shared_device.set_shared_ir_entry(
        get_context(), name=name, ct_index=ct_index, ct_threshold=ct_threshold, payloads=payloads
    )
    click.echo(f"Saved the IR entry {name!r}.")
