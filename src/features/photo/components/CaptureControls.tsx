import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  TORCH_BUTTON_SIZE,
  TorchButton,
} from '../../../components/camera/TorchButton';
import type { CameraState } from '../../../components/camera/useCameraState';
import { PillButton } from '../../../components/PillButton';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { radius, spacing } from '../../../theme/spacing';

interface CaptureControlsProps {
  camera: CameraState;
  isBusy: boolean;
  onCapture: () => void;
}

export function CaptureControls({
  camera,
  isBusy,
  onCapture,
}: CaptureControlsProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();

  return (
    <View style={styles.row}>
      <TorchButton camera={camera} />
      <PillButton
        label={t('photo.capture')}
        icon="camera"
        variant="accent"
        size={isShortWindow ? 'regular' : 'large'}
        loading={isBusy}
        disabled={!camera.isRunning}
        onPress={onCapture}
        style={styles.captureButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  captureButton: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TORCH_BUTTON_SIZE,
    borderRadius: radius.pill,
  },
});
