from hashlib import blake2b


def hash_to_int64(text: str) -> int:
    """Return a hash that is equal in all processes and fits a `bigint` column."""
    return int.from_bytes(blake2b(text.encode(), digest_size=8).digest(), signed=True)
