"""Decodes an uploaded image and encodes it again: upright, in sRGB and without metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms, ImageOps

from app.errors import ServiceError
from app.schemas.errors import ErrorCode

_JPEG_QUALITY = 90
_PNG_COMPRESSION_LEVEL = 3  # The default of 6 is several times slower on a photograph.


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    extension: str
    width_px: int
    height_px: int


def sanitize_image(file: BinaryIO, max_side_px: int) -> EncodedImage:
    """Return the JPEG or PNG in `file`, re-encoded. This blocks, so run it in a thread."""
    image, is_png = _decode_image(file, max_side_px)
    output = BytesIO()
    if is_png:
        image.save(output, "PNG", compress_level=_PNG_COMPRESSION_LEVEL)
    else:
        image.convert("RGB").save(output, "JPEG", quality=_JPEG_QUALITY)
    return EncodedImage(output.getvalue(), "png" if is_png else "jpg", *image.size)


def _decode_image(file: BinaryIO, max_side_px: int) -> tuple[Image.Image, bool]:
    """Return the pixels of `file`, and whether it is a PNG."""
    size_error = ServiceError(
        ErrorCode.IMAGE_TOO_LARGE, f"image must be at most {max_side_px} px on its long side"
    )
    try:
        source = Image.open(file, formats=("JPEG", "PNG"))
        if max(source.size) > max_side_px:  # Only the header has been read so far.
            raise size_error
        image = _convert_to_srgb(_rotate_upright(source))
    except Image.DecompressionBombError as error:
        raise size_error from error
    except (OSError, SyntaxError, ValueError, IndexError) as error:  # All mean corrupt data.
        raise ServiceError(
            ErrorCode.INVALID_IMAGE, "file must be a complete JPEG or PNG image"
        ) from error
    image.info = {key: value for key, value in image.info.items() if key == "transparency"}
    return image, source.format == "PNG"


def _rotate_upright(image: Image.Image) -> Image.Image:
    # exif_transpose writes every EXIF tag back and fails on a malformed one, so it gets only one.
    exif = Image.Exif()
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    if orientation in range(1, 9):
        exif[ExifTags.Base.Orientation] = int(orientation)
    copy = image.copy()
    copy.info["exif"] = exif.tobytes()
    return ImageOps.exif_transpose(copy)


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":  # convert() alone would clip the 16-bit values to white.
        return image.point(lambda value: value / 257).convert("L")
    profile = image.info.get("icc_profile")
    if not profile or image.mode not in ("RGB", "RGBA", "CMYK"):
        return image
    if image.has_transparency_data:
        image = image.convert("RGBA")
    output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
    try:
        converted = ImageCms.profileToProfile(
            image, BytesIO(profile), ImageCms.createProfile("sRGB"), outputMode=output_mode
        )
    except ImageCms.PyCMSError:  # Image viewers also ignore a malformed profile.
        return image
    return converted or image
