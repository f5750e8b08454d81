"""Uploaded images: their rows, and their files under `UPLOAD_DIRECTORY`."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

import aiofiles
import aiofiles.os
from sqlalchemy import ColumnElement, delete, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import User
from stallwatch.clock import get_current_time
from stallwatch.community.errors import ImageTooLargeError, ImageUnavailableError
from stallwatch.community.image_encoding import EncodedImage, ImageSize, encode_image
from stallwatch.community.models import Post, PostImage
from stallwatch.community.visibility import is_readable
from stallwatch.database import SessionFactory
from stallwatch.errors import NotFoundError
from stallwatch.rate_limits.service import RateLimit, enforce_rate_limit

MAX_IMAGE_BYTES = 10 * 1024 * 1024
# Long enough for a draft to keep its images over a week.
UNATTACHED_IMAGE_LIFETIME = timedelta(days=7)
UPLOAD_RATE_LIMIT = RateLimit("image_upload", max_hits=40, window=timedelta(hours=1))

# A decoded 50-megapixel image takes 200 MB, so few are decoded at a time.
_encoding_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image_encoding")


def get_image_path(upload_directory: Path, image_id: UUID, size: ImageSize) -> Path:
    return upload_directory / image_id.hex[:2] / f"{image_id.hex}-{size}.webp"


async def process_upload(
    session_factory: SessionFactory,
    *,
    owner_id: UUID,
    source: BinaryIO,
    byte_count: int,
    upload_directory: Path,
) -> PostImage:
    """Encode and store an upload, in two transactions of its own.

    A refused image must count toward the rate limit although its request fails, and no connection
    may be held while the image waits for the encoder.
    """
    if byte_count > MAX_IMAGE_BYTES:
        raise ImageTooLargeError(f"file has {byte_count:,} bytes; the limit is {MAX_IMAGE_BYTES:,}")
    async with session_factory.begin() as session:
        await enforce_rate_limit(session, UPLOAD_RATE_LIMIT, subject=owner_id)
    loop = asyncio.get_running_loop()
    encoded = await loop.run_in_executor(_encoding_executor, encode_image, source)
    async with session_factory.begin() as session:
        return await store_image(
            session, owner_id=owner_id, encoded=encoded, upload_directory=upload_directory
        )


async def store_image(
    session: AsyncSession, *, owner_id: UUID, encoded: EncodedImage, upload_directory: Path
) -> PostImage:
    image = PostImage(owner_id=owner_id, width=encoded.width, height=encoded.height)
    session.add(image)
    await session.flush()
    for size, content in encoded.content_by_size.items():
        path = get_image_path(upload_directory, image.id, size)
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        async with aiofiles.open(path, "wb") as file:
            await file.write(content)
    return image


async def get_readable_image_path(
    session: AsyncSession, *, image_id: UUID, size: ImageSize, viewer: User, upload_directory: Path
) -> Path:
    """An image is readable by its owner, and by whoever can read its post."""
    has_readable_post = exists().where(
        Post.id == PostImage.post_id, is_readable(Post, viewer=viewer)
    )
    readable_id = await session.scalar(
        select(PostImage.id).where(
            PostImage.id == image_id, or_(PostImage.owner_id == viewer.id, has_readable_post)
        )
    )
    path = get_image_path(upload_directory, image_id, size)
    if readable_id is None or not await aiofiles.os.path.isfile(path):
        raise NotFoundError(f"Image {image_id} does not exist")
    return path


async def replace_post_images(
    session: AsyncSession, *, post: Post, image_ids: list[UUID], upload_directory: Path
) -> None:
    """Attach `image_ids` in order, and delete the post's other images."""
    attachable_images = await session.scalars(
        select(PostImage)
        .where(
            PostImage.id.in_(image_ids),
            PostImage.owner_id == post.author_id,
            or_(PostImage.post_id.is_(None), PostImage.post_id == post.id),
        )
        .order_by(PostImage.id)
        .with_for_update()
    )
    image_by_id = {image.id: image for image in attachable_images}
    unavailable_fields = {
        f"imageIds.{index}": "is not an unused upload of this account"
        for index, image_id in enumerate(image_ids)
        if image_id not in image_by_id
    }
    if unavailable_fields:
        raise ImageUnavailableError(
            "imageIds contains an expired, used or unknown image", fields=unavailable_fields
        )
    for position, image_id in enumerate(image_ids):
        image_by_id[image_id].post_id = post.id
        image_by_id[image_id].position = position
    is_removed = (PostImage.post_id == post.id) & PostImage.id.not_in(image_ids)
    await _delete_images(session, is_removed, upload_directory)


async def delete_user_images(
    session: AsyncSession, *, user_id: UUID, upload_directory: Path
) -> None:
    """Call it before deleting the user: the cascade would remove the rows and leave the files."""
    await _delete_images(session, PostImage.owner_id == user_id, upload_directory)


async def delete_unattached_images(session: AsyncSession, *, upload_directory: Path) -> None:
    is_expired = PostImage.created_at < get_current_time() - UNATTACHED_IMAGE_LIFETIME
    await _delete_images(session, PostImage.post_id.is_(None) & is_expired, upload_directory)


async def _delete_images(
    session: AsyncSession, condition: ColumnElement[bool], upload_directory: Path
) -> None:
    for image_id in await session.scalars(
        delete(PostImage).where(condition).returning(PostImage.id)
    ):
        for size in ImageSize:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(get_image_path(upload_directory, image_id, size))
