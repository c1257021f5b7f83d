import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# Each hash takes 64 MiB and a core, so a burst of sign-ins queues here, off the event loop.
executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")
hasher = PasswordHasher()


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they compose accented letters."""
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(executor, hasher.hash, normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Takes as long as a real check, so that timing does not reveal which accounts exist.
        await hash_password(password)
        return False
    loop = asyncio.get_running_loop()
    try:
        return await loop.run_in_executor(
            executor, hasher.verify, password_hash, normalize_password(password)
        )
    except VerifyMismatchError:
        return False
