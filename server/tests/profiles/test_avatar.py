from io import BytesIO

from PIL import Image

from kithline.media.jobs import delete_scheduled_media
from kithline.media.store import MAX_UPLOAD_BYTES
from tests.support.images import encode_image, upload_avatar
from tests.support.responses import get_error


async def upload_and_get_url(account, content=None):
    return f"/media/{(await upload_avatar(account, content)).json()['avatar_path']}"


async def test_avatar_is_served_resized_to_another_user(ana, create_account):
    url = await upload_and_get_url(ana, encode_image((2000, 1000), image_format="PNG"))

    response = await (await create_account()).http.get(url)

    image = Image.open(BytesIO(response.content))
    assert (image.format, image.size) == ("JPEG", (512, 256))


async def test_avatar_is_not_served_without_a_token(ana, http):
    assert (await http.get(await upload_and_get_url(ana))).status_code == 401


async def test_replaced_avatar_is_deleted(ana, context):
    old_url = await upload_and_get_url(ana)
    new_url = await upload_and_get_url(ana)

    await delete_scheduled_media(context)

    assert [(await ana.http.get(url)).status_code for url in (old_url, new_url)] == [404, 200]


async def test_removed_avatar_is_deleted(ana, context):
    url = await upload_and_get_url(ana)

    response = await ana.http.delete("/profile/avatar")
    await delete_scheduled_media(context)

    assert response.json()["avatar_path"] is None
    assert (await ana.http.get(url)).status_code == 404


async def test_upload_may_exceed_the_limit_of_json_bodies(ana):
    response = await upload_avatar(ana, encode_image() + bytes(1024 * 1024))

    assert response.status_code == 200


async def test_oversized_upload_is_refused(ana):
    response = await upload_avatar(ana, bytes(MAX_UPLOAD_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")


async def test_failure_of_the_media_store_is_a_503(ana, tmp_path):
    # A file occupies the name of the store's directory.
    (tmp_path / "media" / "avatars").touch()

    assert get_error(await upload_avatar(ana)) == (503, "unavailable")


async def test_upload_that_is_not_an_image_is_refused(ana):
    assert get_error(await upload_avatar(ana, b"<svg/>")) == (422, "invalid_image")
