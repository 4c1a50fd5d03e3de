import secrets
import threading
import unicodedata
from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# Argon2id with 19 MiB and two passes, which a small server can afford for each sign-in.
hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
# Bounds the memory of concurrent sign-ins.
hashing_slots = threading.BoundedSemaphore(4)


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they compose accented letters."""
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    with hashing_slots:
        return hasher.hash(normalize_password(password))


@cache
def get_unmatchable_hash() -> str:
    return hash_password(secrets.token_hex(32))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Take equally long without `password_hash`, so that timing does not reveal an account."""
    compared_hash = password_hash or get_unmatchable_hash()
    try:
        with hashing_slots:
            return hasher.verify(compared_hash, normalize_password(password))
    except VerifyMismatchError:
        return False
