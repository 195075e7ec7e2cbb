"""Reads equirectangular HDR panoramas and renders perspective views of them."""

import base64
import os
import re
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from arrays import FloatArray, to_float_array

DISPLAY_GAMMA = 2.2
MEDIAN_LEVEL = 0.55


@dataclass(frozen=True)
class Camera:
    yaw_degrees: float
    """0 faces the center of the panorama; positive values turn right."""
    pitch_degrees: float
    """Positive values tilt down."""
    vertical_fov_degrees: float
    width: int
    height: int


def fill_dark_halos(panorama: FloatArray) -> FloatArray:
    """Repairs the black ringing that the publishers' downscaling left around light sources."""
    kernel = np.ones((5, 5), np.uint8)
    is_near_light = cv2.dilate(panorama, kernel) > 8 * np.median(panorama)
    filled = cv2.morphologyEx(panorama, cv2.MORPH_CLOSE, kernel)
    return to_float_array(np.where(is_near_light, filled, panorama))


def decode_panorama(exr_bytes: bytes) -> FloatArray:
    """Returns gamma-encoded RGB, in which light sources exceed 1."""
    # OpenCV reads this variable at the first use of its OpenEXR codec.
    os.environ["OPENCV_IO_ENABLE_OPENEXR"] = "1"
    bgr = cv2.imdecode(np.frombuffer(exr_bytes, np.uint8), cv2.IMREAD_UNCHANGED)
    if bgr is None:
        raise ValueError("exr_bytes is not an OpenEXR image")
    return fill_dark_halos(to_float_array(bgr[..., 2::-1].clip(min=0) ** (1 / DISPLAY_GAMMA)))


def read_panorama(module_path: Path) -> FloatArray:
    """Decodes the data URI that the JavaScript module at module_path exports."""
    match = re.search(r"base64,([A-Za-z0-9+/=]+)", module_path.read_text())
    if match is None:
        raise ValueError(f"{module_path} contains no base64 data URI")
    return decode_panorama(base64.b64decode(match[1]))


def apply_tone_mapping(panorama: FloatArray, metered_pixels: FloatArray) -> FloatArray:
    """Exposes for the median of metered_pixels and compresses highlights into [0, 1]."""
    exposed = panorama * MEDIAN_LEVEL / np.median(metered_pixels)
    return to_float_array(exposed / np.sqrt(np.hypot(1, exposed**2)))


def render_view(panorama: FloatArray, camera: Camera) -> FloatArray:
    """Returns the view of camera as RGB in [0, 1]."""
    focal_length = camera.height / 2 / np.tan(np.radians(camera.vertical_fov_degrees) / 2)
    x, image_y = np.meshgrid(
        np.arange(camera.width) - camera.width / 2, np.arange(camera.height) - camera.height / 2
    )
    pitch = np.radians(camera.pitch_degrees)
    y = image_y * np.cos(pitch) + focal_length * np.sin(pitch)
    z = focal_length * np.cos(pitch) - image_y * np.sin(pitch)
    longitude = np.arctan2(x, z) + np.radians(camera.yaw_degrees)
    latitude = np.arctan2(y, np.hypot(x, z))

    height, width = panorama.shape[:2]
    columns = to_float_array((longitude / (2 * np.pi) + 0.5) * width)
    rows = to_float_array((latitude / np.pi + 0.5) * (height - 1))

    def resample(image: FloatArray, interpolation: int) -> FloatArray:
        return to_float_array(
            cv2.remap(image, columns, rows, interpolation, borderMode=cv2.BORDER_WRAP)
        )

    # Tone mapping comes first: cubic interpolation of HDR values rings around light sources.
    tone_mapped = apply_tone_mapping(panorama, resample(panorama, cv2.INTER_NEAREST))
    return to_float_array(resample(tone_mapped, cv2.INTER_CUBIC).clip(0, 1))
