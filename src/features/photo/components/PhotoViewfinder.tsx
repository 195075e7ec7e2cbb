import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraProblemScreen } from '../../../components/camera/CameraProblemScreen';
import { TorchButton } from '../../../components/camera/TorchButton';
import { useCameraState } from '../../../components/camera/useCameraState';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import type { PhotoCameraHandle } from '../../../core/platform/Camera';
import { useServices } from '../../../hooks/useServices';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import { PromptCard, type PromptCardProps } from './PromptCard';

/** Window width divided by font scale. Below it, a large label does not fit beside the torch. */
const MIN_LARGE_BUTTON_WIDTH = 320;

interface PhotoViewfinderProps extends PromptCardProps {
  busyLabel: string;
  /** A rejection counts as a camera failure. */
  onCapture: (camera: PhotoCameraHandle) => Promise<void>;
  /** Shown above the capture button. */
  children: ReactNode;
}

export function PhotoViewfinder({
  busyLabel,
  onCapture,
  children,
  ...promptProps
}: PhotoViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { PhotoCamera } = useServices();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const camera = useCameraState();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [isBusy, setIsBusy] = useState(false);
  const isButtonLarge = width / fontScale >= MIN_LARGE_BUTTON_WIDTH;
  const panelStyle = { backgroundColor: colors.background };

  function startCapture(): void {
    if (cameraRef.current) {
      setIsBusy(true);
      onCapture(cameraRef.current)
        .catch(camera.viewProps.onError)
        .finally(() => setIsBusy(false));
    }
  }

  if (camera.problem) {
    return (
      <CameraProblemScreen
        problem={camera.problem}
        onRetry={camera.clearFailure}
        exitAction={promptProps.exitAction}
      />
    );
  }
  return (
    <Screen
      edges={['top']}
      background={<PhotoCamera ref={cameraRef} {...camera.viewProps} />}
      contentStyle={styles.content}
      footerStyle={[
        styles.controls,
        panelStyle,
        { paddingBottom: insets.bottom + spacing.md },
      ]}
      footer={
        <>
          <TorchButton camera={camera} />
          <PillButton
            label={isBusy ? busyLabel : t('photo.capture')}
            icon={isButtonLarge ? 'camera' : undefined}
            variant="accent"
            size={isButtonLarge ? 'large' : 'small'}
            loading={isBusy}
            disabled={!camera.isRunning}
            onPress={startCapture}
            style={styles.captureButton}
          />
        </>
      }
    >
      <PromptCard {...promptProps} />
      <View style={[styles.panel, panelStyle]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The gap is the least height of uncovered viewfinder. Longer text scrolls.
  content: {
    justifyContent: 'space-between',
    gap: 96,
    paddingHorizontal: 0,
    paddingBottom: 0,
  },
  panel: {
    gap: spacing.md,
    padding: spacing.xl,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  controls: { flexDirection: 'row', paddingHorizontal: spacing.lg },
  captureButton: { flex: 1, minHeight: 72, borderRadius: 36 },
});
