from io import BytesIO

from PIL import Image


def encode_image(size=(40, 20), *, image_format="JPEG", mode="RGB", color="red", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


async def upload_avatar(account, content=None):
    files = {"file": ("photo.jpg", encode_image() if content is None else content, "image/jpeg")}
    return await account.http.put("/profile/avatar", files=files)
