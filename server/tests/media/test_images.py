from io import BytesIO

import pytest
from PIL import ExifTags, Image

from kithline.errors import InvalidInputError
from kithline.media.images import reencode_image
from tests.support.images import encode_image


def create_exif(**tags):
    exif = Image.Exif()
    exif.update({ExifTags.Base[name]: value for name, value in tags.items()})
    return exif


def test_metadata_is_removed():
    content = encode_image(exif=create_exif(Artist="secret"), comment="secret", xmp=b"secret")

    assert b"secret" not in reencode_image(content, max_side=100).content


def test_exif_orientation_is_applied_to_the_pixels():
    content = encode_image((40, 20), exif=create_exif(Orientation=6))

    image = reencode_image(content, max_side=100)

    assert (image.width, image.height) == (20, 40)


def test_transparency_becomes_white():
    content = encode_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    image = Image.open(BytesIO(reencode_image(content, max_side=100).content))

    assert image.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("PNG", "I;16"), ("GIF", "P"), ("WEBP", "RGB")],
)
def test_each_format_and_color_mode_is_resized(image_format, mode):
    content = encode_image((1000, 500), image_format=image_format, mode=mode, color=1)

    assert reencode_image(content, max_side=100).width == 100


@pytest.mark.parametrize(
    "content", [b"", encode_image((400, 400))[:700], encode_image(image_format="TIFF")], ids=len
)
def test_empty_truncated_or_unsupported_file_is_refused(content):
    with pytest.raises(InvalidInputError, match="not a readable image"):
        reencode_image(content, max_side=100)


def test_small_file_with_too_many_pixels_is_refused():
    content = encode_image((8000, 8000), image_format="PNG", mode="1", color=0)

    with pytest.raises(InvalidInputError, match="MAX_PIXEL_COUNT"):
        reencode_image(content, max_side=100)
