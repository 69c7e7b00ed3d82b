"""Draws sample portraits and news thumbnails in team colours.

Portraits are faceless and tinted, so that they make no claim about how a real player looks.
"""

import random

from PIL import Image, ImageColor, ImageDraw

from dev.replay import facts

Color = tuple[int, ...]

WHITE = (255, 255, 255)
INK = (18, 24, 38)
SLATE = (172, 176, 186)
# Pillow does not antialias shapes: draw at this multiple of the final size, then reduce.
SUPERSAMPLING = 2
PORTRAIT_SIZE = (512, 512)
THUMBNAIL_SIZE = (960, 640)
SHIRT_OUTLINE = [
    (-38, -100), (-84, -84), (-132, -22), (-94, 6), (-72, -22), (-72, 110),
    (72, 110), (72, -22), (94, 6), (132, -22), (84, -84), (38, -100), (0, -84),
]  # fmt: skip
HAIR_BOXES = [(170, 92, 342, 250), (162, 76, 350, 256), (156, 68, 356, 250), (168, 84, 344, 260)]


def blend_colors(base: Color, overlay: Color, ratio: float) -> Color:
    return tuple(round(a + (b - a) * ratio) for a, b in zip(base, overlay, strict=True))


def get_kit_colors(team_id: int) -> tuple[Color, Color]:
    team = facts.TEAMS[team_id]
    return ImageColor.getrgb(team["primaryColor"]), ImageColor.getrgb(team["secondaryColor"])


def get_accent_color(team_id: int) -> Color:
    """Return the primary colour, or the secondary colour of a team that plays in white."""
    primary, secondary = get_kit_colors(team_id)
    return secondary if min(primary) > 220 else primary


def calculate_brightness(color: Color) -> float:
    return (0.299 * color[0] + 0.587 * color[1] + 0.114 * color[2]) / 255


def get_background_color(team_id: int) -> Color:
    """Return a kit colour, lightened behind a dark shirt and darkened behind a light one."""
    primary, secondary = get_kit_colors(team_id)
    if calculate_brightness(primary) < 0.55:
        return blend_colors(WHITE, primary, 0.35)
    return blend_colors(min(primary, secondary, key=calculate_brightness), INK, 0.45)


def draw_portrait(player_id: int) -> Image.Image:
    team_id = facts.PLAYERS[player_id]["teamId"]
    primary, secondary = get_kit_colors(team_id)
    accent = get_accent_color(team_id)
    face = blend_colors(SLATE, accent, 0.12)
    shadow = blend_colors(face, INK, 0.2)
    hair = blend_colors(INK, accent, 0.18)
    generator = random.Random(player_id)

    image = Image.new("RGB", PORTRAIT_SIZE, blend_colors(WHITE, accent, 0.24))
    draw = ImageDraw.Draw(image)
    draw.ellipse((56, 40, 456, 440), fill=blend_colors(WHITE, accent, 0.13))
    draw.ellipse(generator.choice(HAIR_BOXES), fill=hair)
    draw.ellipse((44, 366, 468, 720), fill=primary)
    draw.ellipse((192, 352, 320, 428), fill=secondary)
    draw.rounded_rectangle((212, 280, 300, 410), radius=44, fill=shadow)
    draw.rounded_rectangle((158, 204, 354, 258), radius=26, fill=shadow)
    draw.rounded_rectangle((176, 170, 336, 336), radius=80, fill=face)
    draw.rounded_rectangle((178, generator.randint(132, 150), 334, 260), radius=46, fill=face)
    draw.ellipse((326, 448, 362, 484), fill=secondary)
    return image.reduce(SUPERSAMPLING)


def draw_shirt(draw: ImageDraw.ImageDraw, team_id: int, center_x: int, scale: float) -> None:
    primary, secondary = get_kit_colors(team_id)

    def transform_points(points: list[tuple[int, int]]) -> list[tuple[float, float]]:
        return [(center_x + x * scale, THUMBNAIL_SIZE[1] / 2 + y * scale) for x, y in points]

    draw.polygon(transform_points(SHIRT_OUTLINE), fill=primary)
    draw.polygon(transform_points([(-38, -100), (0, -84), (38, -100), (0, -54)]), fill=secondary)
    for side in (-1, 1):
        cuff = [(132 * side, -22), (94 * side, 6), (86 * side, -4), (124 * side, -32)]
        draw.polygon(transform_points(cuff), fill=secondary)
    draw.circle(transform_points([(36, -36)])[0], 9 * scale, fill=secondary)


def draw_thumbnail(team_ids: list[int]) -> Image.Image:
    """Draw the shirts of one or two teams over pitch markings."""
    width, height = THUMBNAIL_SIZE
    backgrounds = [get_background_color(team_id) for team_id in team_ids]
    image = Image.new("RGB", THUMBNAIL_SIZE, backgrounds[0])
    draw = ImageDraw.Draw(image, "RGBA")
    draw.rectangle((width / 2, 0, width, height), fill=backgrounds[-1])
    for left in range(0, width, 240):
        draw.rectangle((left, 0, left + 120, height), fill=(*WHITE, 10))
    draw.line((width / 2, 0, width / 2, height), fill=(*WHITE, 80), width=6)
    draw.circle((width / 2, height / 2), 270, outline=(*WHITE, 80), width=6)
    if len(team_ids) == 1:
        draw_shirt(draw, team_ids[0], width // 2, 1.7)
    else:
        draw_shirt(draw, team_ids[0], width // 2 - 172, 1.15)
        draw_shirt(draw, team_ids[1], width // 2 + 172, 1.15)
    return image.reduce(SUPERSAMPLING)
