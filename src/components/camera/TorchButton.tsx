import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundIconButton } from '../RoundIconButton';
import type { CameraState } from './useCameraState';

export const TORCH_BUTTON_SIZE = 72;

interface TorchButtonProps {
  camera: CameraState;
}

export function TorchButton({ camera }: TorchButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { isTorchOn } = camera.viewProps;

  if (!camera.hasTorch) {
    return null;
  }
  return (
    <RoundIconButton
      icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
      label={t(isTorchOn ? 'camera.turnTorchOff' : 'camera.turnTorchOn')}
      variant={isTorchOn ? 'white' : 'tonal'}
      size={TORCH_BUTTON_SIZE}
      onPress={camera.toggleTorch}
    />
  );
}
