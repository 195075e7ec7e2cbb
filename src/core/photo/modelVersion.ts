/**
 * Vectors of different models are not comparable. Increment this value
 * whenever assets/models/scene_embedding.tflite changes in a release.
 */
export const PHOTO_MODEL_VERSION = 1;
