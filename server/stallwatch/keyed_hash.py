import hmac

from stallwatch.client_network import get_client_network
from stallwatch.settings import Settings


def compute_keyed_hash(purpose: str, value: str, *, settings: Settings) -> str:
    """Return the HMAC of `value` under SECRET_KEY. Hashes of different purposes never match."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()


def hash_email(email: str, *, settings: Settings) -> str:
    return compute_keyed_hash("email", email, settings=settings)


def hash_client_address(address: str, *, settings: Settings) -> str:
    return compute_keyed_hash("client", get_client_network(address), settings=settings)
