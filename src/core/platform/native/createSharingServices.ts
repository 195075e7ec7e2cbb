import type { SharingServices } from '../SharingServices';
import { Gradient } from './Gradient';
import { sharing } from './sharing';
import { viewCapture } from './viewCapture';

export function createSharingServices(): SharingServices {
  return { sharing, viewCapture, Gradient };
}
