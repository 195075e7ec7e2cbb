"""Array types and image helpers that the other modules share."""

from typing import TypeAlias

import cv2
import numpy as np
from numpy.typing import NDArray

FloatArray: TypeAlias = NDArray[np.float32]

INPUT_SIZE = 224
UNIT_SQUARE = np.array([[0, 0], [1, 0], [1, 1], [0, 1]], np.float32)


def to_float_array(values: object) -> FloatArray:
    return np.asarray(values, dtype=np.float32)


def generate_smooth_noise(
    generator: np.random.Generator, grid_shape: tuple[int, int], width: int, height: int
) -> FloatArray:
    """Returns [height, width, 1]: standard normal values on grid_shape, interpolated."""
    grid = generator.standard_normal(grid_shape, dtype=np.float32)
    noise = cv2.resize(grid, (width, height), interpolation=cv2.INTER_CUBIC)
    return to_float_array(noise)[..., np.newaxis]
