"""Reads MobileNetV2 from the TensorFlow.js export of COCO-SSD (SSDLite MobileNetV2)."""

import json
import math
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from arrays import FloatArray

BACKBONE_SCOPE = "FeatureExtractor/MobilenetV2"
STRIDE_2_BLOCK_INDICES = (1, 3, 6, 13)
BLOCK_COUNT = 17


@dataclass(frozen=True)
class Convolution:
    """Weights with batch normalization folded in."""

    kernel: FloatArray
    bias: FloatArray


@dataclass(frozen=True)
class Block:
    expansion: Convolution | None
    depthwise: Convolution
    projection: Convolution
    stride: int


@dataclass(frozen=True)
class Backbone:
    stem: Convolution
    blocks: list[Block]


def read_tensors(model_directory: Path) -> dict[str, FloatArray]:
    tensors = {}
    for group in json.loads((model_directory / "model.json").read_text())["weightsManifest"]:
        buffer = b"".join((model_directory / shard).read_bytes() for shard in group["paths"])
        offset = 0
        for entry in group["weights"]:
            values = np.frombuffer(buffer, entry["dtype"], math.prod(entry["shape"]), offset)
            offset += values.nbytes
            if entry["dtype"] == "float32":
                tensors[entry["name"]] = values.reshape(entry["shape"])
    return tensors


def get_convolution(tensors: dict[str, FloatArray], scope: str) -> Convolution:
    return Convolution(
        kernel=tensors[f"{scope}/Conv2D/merged_input"],
        bias=tensors[f"{scope}/BatchNorm/batchnorm/sub"],
    )


def get_depthwise_convolution(tensors: dict[str, FloatArray], scope: str) -> Convolution:
    channel_scales = tensors[f"{scope}/BatchNorm/batchnorm/mul"]
    return Convolution(
        kernel=tensors[f"{scope}/depthwise_weights"] * channel_scales[:, np.newaxis],
        bias=tensors[f"{scope}/BatchNorm/batchnorm/sub"],
    )


def get_block(tensors: dict[str, FloatArray], block_index: int) -> Block:
    is_first = block_index == 0
    scope = f"{BACKBONE_SCOPE}/expanded_conv" + ("" if is_first else f"_{block_index}")
    return Block(
        expansion=None if is_first else get_convolution(tensors, f"{scope}/expand"),
        depthwise=get_depthwise_convolution(tensors, f"{scope}/depthwise"),
        projection=get_convolution(tensors, f"{scope}/project"),
        stride=2 if block_index in STRIDE_2_BLOCK_INDICES else 1,
    )


def read_backbone(model_directory: Path) -> Backbone:
    tensors = read_tensors(model_directory)
    return Backbone(
        stem=get_convolution(tensors, f"{BACKBONE_SCOPE}/Conv"),
        blocks=[get_block(tensors, block_index) for block_index in range(BLOCK_COUNT)],
    )
