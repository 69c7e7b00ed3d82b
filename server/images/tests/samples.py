from io import BytesIO

from PIL import Image

PUBLIC_ADDRESS = "93.184.216.34"
IMAGE_URL = "https://photos.example/a.jpg"


def encode_image(size=(800, 600), mode="RGB", image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()
