"""Renders the sample photos that the preview's camera and the tests use."""

import argparse
from dataclasses import replace
from pathlib import Path

import cv2
import numpy as np

from arrays import FloatArray, generate_smooth_noise, to_float_array
from panoramas import Camera, decode_panorama, render_view

WIDTH = 600
HEIGHT = 800
JPEG_QUALITY = 80

CAMERAS = {
    "armchair": Camera(-8, 12, 88, WIDTH, HEIGHT),
    "desk": Camera(-72, 10, 88, WIDTH, HEIGHT),
    "painting": Camera(186, 2, 88, WIDTH, HEIGHT),
}

MORNING_RGB_GAINS = to_float_array([0.8, 0.87, 0.98])
WALL_COLOR = to_float_array([0.8, 0.76, 0.7])
DARK_ROOM_GAIN = 0.04


def render_retake(panorama: FloatArray, camera: Camera) -> FloatArray:
    """Returns the view of camera, turned and zoomed a little, in dimmer and cooler light."""
    moved_camera = replace(
        camera,
        yaw_degrees=camera.yaw_degrees + 7,
        pitch_degrees=camera.pitch_degrees + 3,
        vertical_fov_degrees=camera.vertical_fov_degrees - 5,
    )
    return render_view(panorama, moved_camera) * MORNING_RGB_GAINS


def render_blank_wall() -> FloatArray:
    shading = generate_smooth_noise(np.random.default_rng(0), (2, 2), WIDTH, HEIGHT)
    return to_float_array(WALL_COLOR * (1 + 0.05 * shading))


def write_jpeg(image: FloatArray, path: Path) -> None:
    bgr = np.round(255 * image[..., ::-1].clip(0, 1)).astype(np.uint8)
    if not cv2.imwrite(str(path), bgr, [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY]):
        raise OSError(f"Cannot write {path}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("panorama_path", type=Path, help="Blender's interior.exr")
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()

    panorama = decode_panorama(arguments.panorama_path.read_bytes())
    images = {"blank-wall": render_blank_wall()}
    for name, camera in CAMERAS.items():
        images[name] = render_view(panorama, camera)
        images[f"{name}-retake"] = render_retake(panorama, camera)
    images["dark-room"] = to_float_array(DARK_ROOM_GAIN * images["desk"])

    for name, image in images.items():
        write_jpeg(image, arguments.output_directory / f"{name}.jpg")


if __name__ == "__main__":
    main()
