"""Pictures for the seeded posts, drawn to resemble players' screenshots."""

import random
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

IMAGE_SIZE = (1200, 750)
INK_COLOR = "#1F2A37"
TILE_PIXELS = 50


def _draw_text(
    draw: ImageDraw.ImageDraw, x: int, y: int, text: str, color: str = INK_COLOR
) -> None:
    draw.text((x, y), text, fill=color, font=ImageFont.load_default(40), anchor="lm")


def _encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def draw_route_map(title: str, ground_color: str, obstacle_color: str) -> bytes:
    generator = random.Random(title)
    image = Image.new("RGB", IMAGE_SIZE, ground_color)
    draw = ImageDraw.Draw(image)
    for _ in range(70):
        x, y = (generator.randrange(0, edge, TILE_PIXELS) for edge in IMAGE_SIZE)
        width, height = (generator.randint(1, 3) * TILE_PIXELS for _ in range(2))
        draw.rounded_rectangle((x, y, x + width, y + height), 22, fill=obstacle_color)
    waypoints = [(140 + 230 * index, generator.randint(200, 640)) for index in range(5)]
    draw.line(waypoints, fill="white", width=14, joint="curve")
    for number, (x, y) in enumerate(waypoints, start=1):
        draw.circle((x, y), 38, fill=INK_COLOR, outline="white", width=6)
        _draw_text(draw, x - 11, y, str(number), "white")
    draw.rounded_rectangle((350, 30, 850, 110), 40, fill="white")
    _draw_text(draw, 390, 70, title)
    return _encode_png(image)


def draw_game_window(title: str, rows: list[tuple[str, str]]) -> bytes:
    image = Image.new("RGB", IMAGE_SIZE, "#7FA8C9")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((150, 80, 1050, 670), 24, fill="#F7F9FC", outline=INK_COLOR, width=4)
    draw.rounded_rectangle((154, 84, 1046, 170), 20, fill="#C9D9F2")
    _draw_text(draw, 190, 127, title)
    for index, (label, value) in enumerate(rows):
        y = 240 + 115 * index
        draw.rounded_rectangle((190, y - 36, 262, y + 36), 14, fill="#FFD9A8")
        _draw_text(draw, 290, y, label)
        _draw_text(draw, 760, y, value, "#067A46")
    return _encode_png(image)
