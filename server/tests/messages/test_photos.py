from io import BytesIO

from PIL import Image

from tests.support.chats import (
    add_member,
    build_image_upload,
    build_message,
    delete_message,
    edit_message,
    list_stored_images,
    post_photo,
)
from tests.support.responses import get_error


async def fetch_photo(account, message):
    return await account.http.get(f"/media/{message['photo']['path']}")


async def test_photo_is_scaled_down_and_reports_its_size(ana, ben, chat):
    message = await post_photo(ana, chat, "Sunset", files=build_image_upload(size=(4096, 1024)))

    image = Image.open(BytesIO((await fetch_photo(ben, message)).content))
    assert image.size == (message["photo"]["width"], message["photo"]["height"]) == (2048, 512)


async def test_photo_metadata_is_removed(ana, ben, chat):
    upload = build_image_upload(comment="Taken at home")

    message = await post_photo(ana, chat, files=upload)

    assert b"Taken at home" not in (await fetch_photo(ben, message)).content


async def test_outsider_cannot_fetch_a_photo(ana, chat, outsider):
    assert (await fetch_photo(outsider, await post_photo(ana, chat))).status_code == 404


async def test_later_member_cannot_fetch_an_earlier_photo(ana, group, outsider):
    message = await post_photo(ana, group)
    await add_member(ana, group, outsider)

    assert (await fetch_photo(outsider, message)).status_code == 404


async def test_deleting_the_message_deletes_the_file(ana, chat, context):
    await delete_message(ana, await post_photo(ana, chat))

    assert await list_stored_images(context) == []


async def test_resent_photo_keeps_one_file(ana, chat, context):
    first = await post_photo(ana, chat)

    second = await post_photo(ana, chat, client_id=first["client_id"])

    assert second == first
    assert len(await list_stored_images(context)) == 1


async def test_outsider_upload_is_refused_and_leaves_no_file(chat, outsider, context):
    response = await outsider.http.post(
        "/messages/photo", data=build_message(chat), files=build_image_upload()
    )

    assert get_error(response) == (404, "not_found")
    assert await list_stored_images(context) == []


async def test_file_that_is_not_an_image_is_refused(ana, chat):
    files = {"file": ("photo.jpg", b"plain text", "image/jpeg")}

    response = await ana.http.post("/messages/photo", data=build_message(chat), files=files)

    assert get_error(response) == (422, "invalid_image")


async def test_caption_can_be_removed(ana, chat):
    message = await post_photo(ana, chat, "Sunset")

    assert (await edit_message(ana, message, ""))["body"] == ""
