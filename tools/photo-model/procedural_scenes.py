"""Draws random clutter and rooms as RGB in [0, 1], for more variety than the panoramas have."""

from collections.abc import Callable, Iterable

import cv2
import numpy as np

from arrays import UNIT_SQUARE, FloatArray, generate_smooth_noise, to_float_array

SCENE_SIZE = 320
MAX_SHAPE_SIZE = 256
PALETTE_SIZE = 10
SHAPES = ("rectangle", "rectangle", "ellipse", "polygon", "frame", "ring", "stripes")


def draw_shape_mask(generator: np.random.Generator, width: int, height: int) -> FloatArray:
    """Returns [height, width, 1] with 1 inside a random shape and 0 outside."""
    mask = np.zeros((height, width), np.uint8)
    center = (width // 2, height // 2)
    shape = generator.choice(SHAPES)
    thickness = int(generator.integers(2, 10)) if shape in ("frame", "ring") else cv2.FILLED
    if shape in ("rectangle", "frame"):
        cv2.rectangle(mask, (0, 0), (width - 1, height - 1), 255, thickness)
    elif shape in ("ellipse", "ring"):
        cv2.ellipse(mask, center, center, 0, 0, 360, 255, thickness, cv2.LINE_AA)
    elif shape == "polygon":
        vertices = generator.random((4, 2)) * (width, height)
        cv2.fillPoly(mask, [vertices.astype(np.int32)], 255, cv2.LINE_AA)
    else:
        period = generator.integers(6, 50)
        coordinates = np.indices(mask.shape)[generator.integers(2)]
        mask[coordinates % period < 0.7 * period] = 255
    return to_float_array(mask / 255)[..., np.newaxis]


def generate_texture(generator: np.random.Generator, width: int, height: int) -> FloatArray:
    """Returns zero-mean shading, sometimes with a grain."""
    texture = 0.06 * generate_smooth_noise(generator, (2, 2), width, height)
    if generator.random() < 0.4:
        row_count, column_count = generator.choice([2, 8, 24, 64], 2)
        grain = generate_smooth_noise(generator, (row_count, column_count), width, height)
        texture += generator.uniform(0.01, 0.1) * grain
    return texture


def generate_palette(generator: np.random.Generator) -> FloatArray:
    grays = generator.uniform(0.06, 0.94, (PALETTE_SIZE, 1))
    tints = generator.normal(0, generator.uniform(0.02, 0.2), (PALETTE_SIZE, 3))
    return to_float_array(grays + tints)


def draw_shapes(
    generator: np.random.Generator,
    canvas: FloatArray,
    extents: Iterable[float],
    generate_fill: Callable[[int, int], FloatArray],
) -> None:
    """Draws one shape per extent on canvas, largest first. generate_fill takes width and height."""
    for extent in sorted(extents, reverse=True):
        stretch = np.exp(generator.normal(0, 0.5))
        width = int(np.clip(extent * stretch, 3, MAX_SHAPE_SIZE))
        height = int(np.clip(extent / stretch, 3, MAX_SHAPE_SIZE))
        left = generator.integers(SCENE_SIZE - width + 1)
        top = generator.integers(SCENE_SIZE - height + 1)
        region = canvas[top : top + height, left : left + width]
        mask = draw_shape_mask(generator, width, height)
        region += mask * (generate_fill(width, height) - region)


def draw_surface(
    generator: np.random.Generator, background: FloatArray, palette: FloatArray, shape_count: int
) -> FloatArray:
    def generate_fill(width: int, height: int) -> FloatArray:
        color = generator.choice(palette)
        return to_float_array(color + generate_texture(generator, width, height))

    shading = generate_smooth_noise(generator, (3, 3), SCENE_SIZE, SCENE_SIZE)
    surface = to_float_array(background + 0.06 * shading)
    extents = np.exp(generator.uniform(np.log(12), np.log(MAX_SHAPE_SIZE), shape_count))
    draw_shapes(generator, surface, extents, generate_fill)
    return to_float_array(surface.clip(0, 1))


def generate_clutter(generator: np.random.Generator) -> FloatArray:
    """Returns a flat surface with anything from a few objects to a heap of them."""
    palette = generate_palette(generator)
    return draw_surface(generator, palette[0], palette, int(generator.integers(4, 70)))


def generate_room(generator: np.random.Generator) -> FloatArray:
    """Returns a sparsely furnished room or corridor in one-point perspective."""
    palette = generate_palette(generator)
    wall_color = generator.uniform(0.4, 0.85) + generator.normal(0, 0.04, 3)

    def draw_wall() -> FloatArray:
        background = to_float_array(wall_color * generator.uniform(0.7, 1.1))
        return draw_surface(generator, background, palette, int(generator.integers(1, 9)))

    near_corners = UNIT_SQUARE * SCENE_SIZE
    vanishing_point = generator.uniform(0.15, 0.85, 2) * SCENE_SIZE
    far_corners = vanishing_point + (near_corners - vanishing_point) * generator.uniform(0.08, 0.6)
    side_walls = [
        np.array([*near_corners[[index - 1, index]], *far_corners[[index, index - 1]]])
        for index in range(4)
    ]

    room = draw_wall()
    for corners in [far_corners, *side_walls]:
        homography = cv2.getPerspectiveTransform(near_corners, to_float_array(corners))
        cv2.warpPerspective(
            draw_wall(), homography, room.shape[:2], room, borderMode=cv2.BORDER_TRANSPARENT
        )
    # The blur removes the aliasing of the foreshortened walls.
    return to_float_array(cv2.GaussianBlur(room, (3, 3), 0))
