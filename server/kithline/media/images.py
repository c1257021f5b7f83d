from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from kithline.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_PIXEL_COUNT = 50_000_000
JPEG_QUALITY = 85


@dataclass(frozen=True, kw_only=True)
class EncodedImage:
    content: bytes
    width: int
    height: int


def reencode_image(content: bytes, *, max_side: int) -> EncodedImage:
    """Decode an upload and write its pixels alone to an upright JPEG. Blocks the thread."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            source.thumbnail((max_side, max_side))
            upright = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError:
        detail = f"file exceeds MAX_PIXEL_COUNT {MAX_PIXEL_COUNT}"
        raise InvalidInputError(detail, code="image_too_large", field="file") from None
    except (OSError, ValueError, SyntaxError):
        detail = f"file is not a readable image in one of {', '.join(ACCEPTED_FORMATS)}"
        raise InvalidInputError(detail, code="invalid_image", field="file") from None
    # A new canvas carries none of the source's EXIF, XMP or comments.
    canvas = Image.new("RGB", upright.size, "white")
    canvas.paste(upright, mask=upright)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return EncodedImage(content=output.getvalue(), width=canvas.width, height=canvas.height)
