"""Pair-based whitening: keeps the directions that vary between scenes but not between retakes."""

from dataclasses import dataclass

import numpy as np
import scipy.linalg

from arrays import FloatArray, to_float_array

# Ridge term of the within-pair covariance, as a fraction of its mean eigenvalue.
SHRINKAGE = 0.03


@dataclass(frozen=True)
class Projection:
    mean: FloatArray
    matrix: FloatArray


def fit_projection(descriptor_pairs: FloatArray, output_length: int) -> Projection:
    """descriptor_pairs has the shape [pair count, 2, descriptor length]."""
    length = descriptor_pairs.shape[2]
    descriptors = descriptor_pairs.reshape(-1, length)
    total_covariance = np.cov(descriptors, rowvar=False)
    within_covariance = np.cov(descriptor_pairs[:, 0] - descriptor_pairs[:, 1], rowvar=False)
    ridge = SHRINKAGE * np.trace(within_covariance) / length * np.eye(length)
    variances, directions = scipy.linalg.eigh(
        total_covariance,
        within_covariance + ridge,
        subset_by_index=[length - output_length, length - 1],
    )
    return Projection(
        mean=to_float_array(descriptors.mean(axis=0)),
        matrix=to_float_array(directions / np.sqrt(variances)),
    )
