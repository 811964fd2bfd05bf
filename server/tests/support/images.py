from io import BytesIO
from pathlib import Path

from PIL import Image

FIXTURE_DIRECTORY = Path(__file__).parents[1] / "fixtures"

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part"}
MULTIPART_START = b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


def read_fixture(file_name):
    return (FIXTURE_DIRECTORY / file_name).read_bytes()


def build_image(size=(40, 30), image_format="PNG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "green").save(output, image_format, **save_options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))
