import type { PhotoFiles } from './PhotoFiles';

export interface CameraServices {
  photoFiles: PhotoFiles;
}
