import asyncio

import pytest
from PIL import ExifTags, Image, ImageChops, ImageCms, ImageStat, PngImagePlugin

from tests.support.device_client import get_body, get_error
from tests.support.images import (
    MULTIPART_HEADERS,
    MULTIPART_START,
    build_image,
    decode_image,
    read_fixture,
)


async def upload_and_download(game, content):
    image_path = get_body(await game.upload_image(content))["imagePath"]
    return await game.commander.http.get(image_path)


def measure_difference(content, reference_content):
    """Return the mean difference in brightness per pixel, from 0 to 255."""
    image, reference = (decode_image(data).convert("L") for data in (content, reference_content))
    return ImageStat.Stat(ImageChops.difference(image, reference)).mean[0]


async def count_megabytes_read(device, game):
    """Offer a 100 MB upload, and return the response and how much of it the server read."""
    megabyte_count = 0

    async def generate_chunks():
        nonlocal megabyte_count
        yield MULTIPART_START
        while megabyte_count < 100:
            megabyte_count += 1
            yield bytes(1024 * 1024)

    response = await device.http.post(
        f"{game.path}/overlay/image", content=generate_chunks(), headers=MULTIPART_HEADERS
    )
    return response, megabyte_count


@pytest.mark.parametrize(
    "file_name",
    [
        "exif-orientation-6-with-gps.jpg",
        "exif-orientation-8-with-gps.jpg",
        "cmyk.jpg",
        "progressive.JPG",
        "grayscale-16-bit.png",
        "png-named-as.jpg",
    ],
)
async def test_image_is_served_upright_with_same_appearance(game, file_name):
    response = await upload_and_download(game, read_fixture(file_name))

    assert decode_image(response.content).size == (640, 480)
    assert measure_difference(response.content, read_fixture("progressive.JPG")) < 6


async def test_reported_size_is_that_of_upright_image(game):
    image = get_body(await game.upload_image(read_fixture("exif-orientation-6-with-gps.jpg")))

    assert (image["imageWidthPx"], image["imageHeightPx"]) == (640, 480)


async def test_cmyk_image_is_served_as_rgb(game):
    response = await upload_and_download(game, read_fixture("cmyk.jpg"))

    assert decode_image(response.content).mode == "RGB"


async def test_content_decides_media_type(game):
    response = await upload_and_download(game, read_fixture("png-named-as.jpg"))

    assert response.headers["Content-Type"] == "image/png"


@pytest.mark.parametrize("orientation", [6, 8])
async def test_exif_is_removed(game, orientation):
    response = await upload_and_download(
        game, read_fixture(f"exif-orientation-{orientation}-with-gps.jpg")
    )

    assert b"Exif" not in response.content


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_text_metadata_is_removed(game, image_format):
    png_text = PngImagePlugin.PngInfo()
    png_text.add_text("Author", "private")
    content = build_image(
        image_format=image_format, comment="private", xmp=b"private", pnginfo=png_text
    )

    response = await upload_and_download(game, content)

    assert b"private" in content
    assert b"private" not in response.content


@pytest.mark.parametrize(
    "profile",
    [ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(), b"malformed"],
    ids=["valid", "malformed"],
)
async def test_image_with_color_profile_keeps_its_color(game, profile):
    response = await upload_and_download(game, build_image(icc_profile=profile))

    assert decode_image(response.content).getpixel((0, 0)) == (0, 128, 0)


@pytest.mark.parametrize("file_name", ["transparent-border.png", "palette-transparent-top.png"])
async def test_transparency_is_kept(game, file_name):
    response = await upload_and_download(game, read_fixture(file_name))

    alpha = decode_image(response.content).convert("RGBA").getchannel("A")
    assert (alpha.getpixel((0, 0)), alpha.getpixel((320, 240))) == (0, 255)


@pytest.mark.parametrize(
    "content",
    [read_fixture("oversize-4096.png"), build_image((1, 2049))],
    ids=["4096 px wide", "2049 px high"],
)
async def test_image_over_2048_px_is_refused(game, content):
    assert get_error(await game.upload_image(content)) == (422, "image_too_large")


async def test_image_of_2048_px_is_accepted(game):
    assert (await game.upload_image(build_image((2048, 1)))).status_code == 200


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(read_fixture("truncated.jpg"), id="truncated JPEG"),
        pytest.param(read_fixture("transparent-border.png")[:70_000], id="truncated PNG"),
        pytest.param(build_image(image_format="GIF"), id="GIF"),
        pytest.param(b"<svg></svg>", id="SVG"),
        pytest.param(b"", id="empty"),
    ],
)
async def test_invalid_image_is_refused_and_previous_overlay_stays(game, content):
    overlay = await game.publish_overlay()

    response = await game.upload_image(content)

    assert get_error(response) == (422, "invalid_image")
    assert (await game.read_operation())["overlay"] == overlay


@pytest.mark.parametrize("content", [b"--part--\r\n", b"malformed"])
async def test_form_without_file_is_refused(game, content):
    response = await game.commander.http.post(
        f"{game.path}/overlay/image", content=content, headers=MULTIPART_HEADERS
    )

    assert get_error(response) == (422, "validation_failed")


async def test_upload_is_not_read_past_20_mb(game):
    response, megabyte_count = await count_megabytes_read(game.commander, game)

    assert get_error(response) == (413, "payload_too_large")
    assert megabyte_count == 20


async def test_upload_by_non_commander_is_not_read(game, device):
    response, megabyte_count = await count_megabytes_read(device, game)

    assert get_error(response) == (403, "not_commander")
    assert megabyte_count == 0


async def test_slow_upload_does_not_block_joins(game, device):
    async def join_during_upload():
        yield MULTIPART_START
        await asyncio.wait_for(game.add_player(device=device), timeout=3)
        yield build_image() + b"\r\n--part--\r\n"

    response = await game.commander.http.post(
        f"{game.path}/overlay/image", content=join_during_upload(), headers=MULTIPART_HEADERS
    )

    assert response.status_code == 200
    assert device.player_number == 1


async def test_storage_failure_is_not_reported_as_database_outage(server, game):
    upload_directory = server.context.settings.upload_directory
    upload_directory.rmdir()
    upload_directory.touch()

    with pytest.raises(FileExistsError):
        await game.stage_image()


async def test_malformed_exif_tag_does_not_prevent_rotation(game):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.YCbCrSubSampling] = (2, 1)
    # Renumbers the pair of integers to Make, which must be text.
    malformed_exif = exif.tobytes().replace(b"\x02\x12", b"\x01\x0f")

    response = await upload_and_download(game, build_image((40, 30), "JPEG", exif=malformed_exif))

    assert decode_image(response.content).size == (30, 40)
