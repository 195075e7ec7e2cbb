"""Simulates the differences between two photos of one scene. Images are RGB in [0, 1]."""

import cv2
import numpy as np

from arrays import INPUT_SIZE, UNIT_SQUARE, FloatArray, generate_smooth_noise, to_float_array

# Natural logarithm of the RGB gains from daylight to a warm lamp, after white balance.
WARM_LIGHT_LOG_GAINS = to_float_array([0.15, 0, -0.22])


def change_viewpoint(generator: np.random.Generator, image: FloatArray) -> FloatArray:
    """Returns a crop of 55-90% of each side, with roll and perspective, at INPUT_SIZE."""
    roll = generator.normal(0, 0.08)
    rotation = np.array([[np.cos(roll), -np.sin(roll)], [np.sin(roll), np.cos(roll)]])
    corners = generator.uniform(0.55, 0.9) * UNIT_SQUARE @ rotation
    corners += generator.normal(0, 0.03, corners.shape)
    corners -= corners.min(axis=0)
    corners /= max(1, corners.max())
    corners += generator.random(2) * (1 - corners.max(axis=0))

    height, width = image.shape[:2]
    homography = cv2.getPerspectiveTransform(
        to_float_array(corners * (width - 1, height - 1)),
        to_float_array(UNIT_SQUARE * (INPUT_SIZE - 1)),
    )
    return to_float_array(cv2.warpPerspective(image, homography, (INPUT_SIZE, INPUT_SIZE)))


def generate_light_field(generator: np.random.Generator) -> FloatArray:
    row_count, column_count = generator.integers(2, 6, 2)
    return generate_smooth_noise(generator, (row_count, column_count), INPUT_SIZE, INPUT_SIZE)


def change_lighting(generator: np.random.Generator, image: FloatArray) -> FloatArray:
    """Applies uneven light of mixed color temperature, cast shadows, exposure and gamma."""
    brightness = generator.uniform(0, 0.45) * generate_light_field(generator)
    if generator.random() < 0.4:
        shadows = np.tanh(generator.uniform(3, 20) * (generate_light_field(generator) - 0.5))
        brightness += generator.normal(0, 0.22) * shadows
    warmth = generator.normal() + 0.4 * generate_light_field(generator)
    exposure = to_float_array(generator.uniform(-1.3, 0.3) + generator.normal(0, 0.05, 3))
    gamma = float(np.exp(generator.normal(0, 0.25)))
    gain = np.exp(brightness + warmth * WARM_LIGHT_LOG_GAINS + exposure)
    return to_float_array(image**gamma * gain)


def add_camera_artifacts(generator: np.random.Generator, image: FloatArray) -> FloatArray:
    """Applies blur, sensor noise, clipping and 8-bit quantization."""
    sigma_x, sigma_y = 0.1 + np.abs(generator.normal(0, 0.7, 2))
    blurred = cv2.GaussianBlur(image, (0, 0), sigmaX=sigma_x, sigmaY=sigma_y)
    noise = generator.uniform(0, 0.012) * generator.standard_normal(image.shape, dtype=np.float32)
    return to_float_array(np.round((blurred + noise).clip(0, 1) * 255) / 255)


def simulate_photo(generator: np.random.Generator, scene: FloatArray) -> FloatArray:
    view = change_viewpoint(generator, scene)
    return add_camera_artifacts(generator, change_lighting(generator, view))
