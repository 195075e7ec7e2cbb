"""Generates the simulated reference and retake pairs on which the projection is fitted."""

from collections.abc import Iterator
from pathlib import Path

import cv2
import numpy as np

from arrays import FloatArray, to_float_array
from augmentation import simulate_photo
from panoramas import apply_tone_mapping, read_panorama
from procedural_scenes import SCENE_SIZE, draw_shapes, generate_clutter, generate_room

SEED = 0
PAIR_COUNT_PER_SOURCE = 1200
PANORAMA_NAMES = (
    "apartment",
    "bridge",
    "city",
    "esplanade",
    "hall",
    "lab",
    "lobby",
    "studio",
    "warehouse",
    "workshop",
)


def crop_panorama(
    generator: np.random.Generator, panoramas: list[FloatArray], width: int, height: int
) -> FloatArray:
    """Returns a crop near the horizon of a random panorama, mirrored half of the time."""
    panorama = panoramas[generator.integers(len(panoramas))]
    max_top = panorama.shape[0] - height
    top = int(np.clip(generator.normal(max_top / 2, 20), 0, max_top))
    columns = generator.integers(panorama.shape[1]) + generator.choice([-1, 1]) * np.arange(width)
    return to_float_array(panorama[top : top + height].take(columns, axis=1, mode="wrap"))


def generate_wide_view(generator: np.random.Generator, panoramas: list[FloatArray]) -> FloatArray:
    """A perspective view of a 512x256 panorama would be far blurrier than a real photo."""
    height = int(generator.integers(130, 220))
    return crop_panorama(generator, panoramas, int(height * generator.uniform(1, 1.8)), height)


def generate_collage(generator: np.random.Generator, panoramas: list[FloatArray]) -> FloatArray:
    background = generate_wide_view(generator, panoramas)
    collage = to_float_array(cv2.resize(background, (SCENE_SIZE, SCENE_SIZE)))
    draw_shapes(
        generator,
        collage,
        extents=generator.uniform(30, 160, generator.integers(4, 20)),
        generate_fill=lambda width, height: crop_panorama(generator, panoramas, width, height),
    )
    return collage


def generate_fitting_pairs(panorama_directory: Path) -> Iterator[FloatArray]:
    """Yields [2, INPUT_SIZE, INPUT_SIZE, 3] arrays of RGB in [0, 255]."""
    generator = np.random.default_rng(SEED)
    hdr_images = [read_panorama(panorama_directory / f"{name}.exr.js") for name in PANORAMA_NAMES]
    panoramas = [apply_tone_mapping(image, metered_pixels=image) for image in hdr_images]
    for _ in range(PAIR_COUNT_PER_SOURCE):
        for scene in (
            generate_wide_view(generator, panoramas),
            generate_collage(generator, panoramas),
            generate_clutter(generator),
            generate_room(generator),
        ):
            yield 255 * np.stack([simulate_photo(generator, scene) for _ in range(2)])
