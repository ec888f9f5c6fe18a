from dev.server.environment import DevSettings
from dev.server.seed.accounts import ACCOUNTS, PASSWORD
from dev.server.seed.modules import UNCLAIMED_MODULES

# Test harnesses wait for this line.
READY_LINE = "Farpanel dev server is ready"


def format_summary(dev_settings: DevSettings) -> str:
    lines = [
        READY_LINE,
        f"  API        http://localhost:{dev_settings.api_port}/api/v1",
        f"  Simulator  http://localhost:{dev_settings.simulator_port}  (module controls, e-mails and pushes)",
        f"Test logins, all with the password {PASSWORD}",
        *(f"  {account.email:<22}{account.description}" for account in ACCOUNTS),
        'Modules for "Add device"',
        *(
            f"  Serial {module.serial}, pairing code {module.pairing_code}  {module.label}"
            for module in UNCLAIMED_MODULES
        ),
    ]
    return "\n".join(lines)
