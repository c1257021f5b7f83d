from unittest.mock import patch

import pytest
from sqlmodel import select

from kithline.errors import NotFoundError
from kithline.media.jobs import RETRY_STEP, delete_scheduled_media
from kithline.media.models import MediaDeletion
from tests.support.images import encode_image


@pytest.fixture
async def path(context):
    return await context.media.store_avatar(encode_image())


async def test_rollback_keeps_the_file(context, session, path):
    context.media.schedule_deletion(session, [path])
    await session.rollback()

    await delete_scheduled_media(context)

    assert (await context.media.create_response(path)).status_code == 200


async def test_failed_deletion_is_retried(context, session, clock, path):
    context.media.schedule_deletion(session, [path])
    await session.commit()
    with patch.object(context.media, "delete_file", side_effect=OSError):
        await delete_scheduled_media(context)
    clock.advance(seconds=RETRY_STEP.seconds)

    await delete_scheduled_media(context)

    with pytest.raises(NotFoundError):
        await context.media.create_response(path)


async def test_deleting_a_missing_file_completes(context, session):
    context.media.schedule_deletion(session, ["avatars/missing.jpg"])
    await session.commit()

    await delete_scheduled_media(context)

    assert (await session.exec(select(MediaDeletion))).all() == []
