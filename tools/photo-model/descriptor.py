"""The TensorFlow graph from pixels to pooled MobileNetV2 features."""

import numpy as np
import tensorflow as tf

from arrays import FloatArray, to_float_array
from weights import Backbone, Block, Convolution

# Deeper blocks encode the kind of room, and so confuse one kitchen with another.
TEXTURE_BLOCK_INDICES = (4, 6)
LAYOUT_BLOCK_INDICES = (7, 9)
LAST_BLOCK_INDEX = max(LAYOUT_BLOCK_INDICES)

GRID_SIZE = 14
CELL_COUNT = GRID_SIZE * GRID_SIZE
# Standard deviation of the center weighting, as a fraction of the frame.
WINDOW_SIGMA = 0.32


def standardize_channels(pixels: tf.Tensor) -> tf.Tensor:
    """Removes exposure and color cast: mean 0 and standard deviation 0.5 per channel."""
    centered = pixels - tf.reduce_mean(pixels, [1, 2], keepdims=True)
    variance = tf.reduce_mean(centered * centered, [1, 2], keepdims=True)
    noise_variance = 4.0
    return centered * (0.5 * tf.math.rsqrt(variance + noise_variance))


def apply_convolution(features: tf.Tensor, convolution: Convolution, stride: int = 1) -> tf.Tensor:
    return tf.nn.conv2d(features, convolution.kernel, stride, "SAME") + convolution.bias


def apply_expansion(features: tf.Tensor, block: Block) -> tf.Tensor:
    if block.expansion is None:
        return features
    return tf.nn.relu6(apply_convolution(features, block.expansion))


def apply_block(features: tf.Tensor, block: Block) -> tf.Tensor:
    strides = [1, block.stride, block.stride, 1]
    expanded = apply_expansion(features, block)
    filtered = tf.nn.depthwise_conv2d(expanded, block.depthwise.kernel, strides, "SAME")
    output = apply_convolution(tf.nn.relu6(filtered + block.depthwise.bias), block.projection)
    has_residual = block.stride == 1 and features.shape[-1] == output.shape[-1]
    return features + output if has_residual else output


def compute_block_inputs(backbone: Backbone, pixels: tf.Tensor) -> list[tf.Tensor]:
    stem_output = apply_convolution(standardize_channels(pixels), backbone.stem, stride=2)
    block_inputs = [tf.nn.relu6(stem_output)]
    for block in backbone.blocks[:LAST_BLOCK_INDEX]:
        block_inputs.append(apply_block(block_inputs[-1], block))
    return block_inputs


def convert_to_cells(feature_map: tf.Tensor) -> tf.Tensor:
    """Returns [batch, CELL_COUNT, channels]."""
    _, size, _, channel_count = feature_map.shape
    if size > GRID_SIZE:
        feature_map = tf.nn.avg_pool2d(feature_map, size // GRID_SIZE, size // GRID_SIZE, "VALID")
    return tf.reshape(feature_map, [-1, CELL_COUNT, channel_count])


def get_cell_positions() -> FloatArray:
    """Returns [2, CELL_COUNT]: the y and x of each cell's center, from -0.5 to 0.5."""
    indices = np.indices((GRID_SIZE, GRID_SIZE)).reshape(2, CELL_COUNT)
    return to_float_array((indices + 0.5) / GRID_SIZE - 0.5)


def compute_cell_weights(cells: tf.Tensor) -> tf.Tensor:
    """Returns [batch, 1, CELL_COUNT] pooling weights that sum to 1.

    A cell's center weight is divided by a soft count of the cells that resemble it. Otherwise
    bare walls and floors, whose area depends on the framing, would outweigh the objects.
    """
    squared_radii = np.sum(get_cell_positions() ** 2, axis=0)
    window = to_float_array(np.exp(-squared_radii / (2 * WINDOW_SIGMA**2)))
    directions = tf.math.l2_normalize(cells, axis=2)
    similarities = tf.nn.relu(tf.matmul(directions, directions, transpose_b=True))
    similar_cell_counts = tf.reduce_sum(tf.square(tf.square(similarities)), 1, keepdims=True)
    weights = window / similar_cell_counts
    return weights / tf.reduce_sum(weights, 2, keepdims=True)


def pool_cells(cells: tf.Tensor, weights: tf.Tensor) -> tf.Tensor:
    """Returns one weighted sum of cells per row of weights. Row 0 must compute the mean."""
    sums = tf.matmul(weights, cells)
    # Square-root scaling keeps a few strong channels from dominating.
    scaled = sums * tf.math.rsqrt(sums[:, :1] + 0.01)
    normalized = scaled * tf.math.rsqrt(tf.reduce_sum(tf.square(scaled[:, :1]), 2, keepdims=True))
    return tf.reshape(normalized, [-1, weights.shape[1] * cells.shape[2]])


def compute_descriptor(backbone: Backbone, pixels: tf.Tensor) -> tf.Tensor:
    """Returns the means of all pooled blocks and the first spatial moments of the layout blocks."""
    block_inputs = compute_block_inputs(backbone, pixels)
    mean_weights = compute_cell_weights(convert_to_cells(block_inputs[LAST_BLOCK_INDEX]))
    moment_weights = tf.concat([mean_weights, mean_weights * (2 * get_cell_positions())], 1)

    def pool_block(block_index: int, weights: tf.Tensor) -> tf.Tensor:
        feature_map = apply_expansion(block_inputs[block_index], backbone.blocks[block_index])
        return pool_cells(convert_to_cells(feature_map), weights)

    textures = [pool_block(index, mean_weights) for index in TEXTURE_BLOCK_INDICES]
    layouts = [pool_block(index, moment_weights) for index in LAYOUT_BLOCK_INDICES]
    return tf.concat(textures + layouts, 1)
