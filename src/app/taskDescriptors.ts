import type { TaskDescriptors } from '../components/task/TaskDescriptor';
import { ScanTaskScreen } from '../features/code/screens/ScanTaskScreen';
import { JumpTaskScreen } from '../features/jump/screens/JumpTaskScreen';
import { PhotoTaskScreen } from '../features/photo/screens/PhotoTaskScreen';

export const taskDescriptors: TaskDescriptors = {
  jump: { icon: 'human-handsup', Component: JumpTaskScreen },
  photo: { icon: 'camera-outline', Component: PhotoTaskScreen },
  code: { icon: 'qrcode-scan', Component: ScanTaskScreen },
};
