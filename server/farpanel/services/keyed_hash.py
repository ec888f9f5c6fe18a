import hmac

from farpanel.settings import Settings


def compute_keyed_hash(settings: Settings, *parts: str) -> str:
    """Return a digest of `parts` that cannot be reversed by trying inputs without SECRET_KEY."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, "\0".join(parts).encode(), "sha256").hex()
