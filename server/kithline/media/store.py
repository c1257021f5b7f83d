import asyncio
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from fastapi import Response
from obstore.store import ObjectStore, from_url
from sqlmodel.ext.asyncio.session import AsyncSession

from kithline.clock import Clock
from kithline.errors import NotFoundError
from kithline.media.images import reencode_image
from kithline.media.models import MediaDeletion

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_CONCURRENT_ENCODINGS = 2
AVATAR_DIRECTORY = "avatars"
AVATAR_MAX_SIDE = 512


@dataclass(frozen=True, kw_only=True)
class StoredImage:
    path: str
    width: int
    height: int


class MediaStore:
    """Images under random, immutable paths. Callers check access."""

    def __init__(self, *, url: str, clock: Clock) -> None:
        self._store = open_store(url)
        self._clock = clock
        self._encoding_slots = asyncio.Semaphore(MAX_CONCURRENT_ENCODINGS)

    async def store_image(self, content: bytes, *, directory: str, max_side: int) -> StoredImage:
        async with self._encoding_slots:
            image = await asyncio.to_thread(reencode_image, content, max_side=max_side)
        path = create_image_path(directory)
        await self._store.put_async(path, image.content)
        return StoredImage(path=path, width=image.width, height=image.height)

    async def store_avatar(self, content: bytes) -> str:
        """Return a path that any signed-in user can fetch at /media/{path}."""
        image = await self.store_image(
            content, directory=AVATAR_DIRECTORY, max_side=AVATAR_MAX_SIDE
        )
        return image.path

    async def copy_image(self, path: str, *, directory: str) -> str:
        copy_path = create_image_path(directory)
        await self._store.copy_async(path, copy_path)
        return copy_path

    async def create_response(self, path: str) -> Response:
        try:
            result = await self._store.get_async(path)
        except FileNotFoundError:
            raise NotFoundError(f"image {path} does not exist") from None
        headers = {
            "Cache-Control": "private, max-age=31536000, immutable",
            "X-Content-Type-Options": "nosniff",
        }
        return Response(bytes(await result.bytes_async()), media_type="image/jpeg", headers=headers)

    def schedule_deletion(self, session: AsyncSession, paths: Iterable[str | None]) -> None:
        """Delete the files after `session` commits, with retries."""
        now = self._clock.now()
        session.add_all(MediaDeletion(path=path, due_at=now) for path in paths if path)

    async def delete_file(self, path: str) -> None:
        with suppress(FileNotFoundError):
            await self._store.delete_async(path)


def open_store(url: str) -> ObjectStore:
    if url.startswith("file:"):
        return from_url(url, mkdir=True)
    # By default, obstore retries for three minutes, long after the phone has given up.
    return from_url(url, retry_config={"max_retries": 2, "retry_timeout": timedelta(seconds=10)})


def create_image_path(directory: str) -> str:
    return f"{directory}/{uuid4()}.jpg"
