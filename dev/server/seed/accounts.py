from dataclasses import dataclass
from uuid import NAMESPACE_URL, UUID, uuid5

PASSWORD = "farpanel-dev"


@dataclass(frozen=True)
class Account:
    email: str
    display_name: str
    description: str

    @property
    def id(self) -> UUID:
        return uuid5(NAMESPACE_URL, f"mailto:{self.email}")


OWNER = Account("owner@example.com", "Site manager", "Owner of three sites")
OPERATOR = Account("operator@example.com", "Night shift", "Operator of the same sites")
NEW_USER = Account("new@example.com", "New user", "No devices")
ACCOUNTS = (OWNER, OPERATOR, NEW_USER)
