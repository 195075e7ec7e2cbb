import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraProblemScreen } from '../../../components/camera/CameraProblemScreen';
import { useCameraState } from '../../../components/camera/useCameraState';
import type { ComponentAction } from '../../../components/ComponentAction';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import type { PhotoCameraHandle } from '../../../core/platform/Camera';
import { useServices } from '../../../hooks/useServices';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import { CaptureControls } from './CaptureControls';
import { CaptureFeedback, type CaptureFeedbackProps } from './CaptureFeedback';
import { PromptCard, type PromptCardProps } from './PromptCard';

/** The picture extends under the panel, so that it stays still when the feedback changes height. */
const MIN_PANEL_HEIGHT = 144;

interface PhotoViewfinderProps extends PromptCardProps {
  feedback: CaptureFeedbackProps;
  /** Replaces `feedback` until `onCapture` has settled. */
  busyFeedback: CaptureFeedbackProps;
  /** Shown above the capture button. */
  extraAction?: ComponentAction;
  /** A rejection counts as a camera failure. */
  onCapture: (camera: PhotoCameraHandle) => Promise<void>;
}

export function PhotoViewfinder({
  feedback,
  busyFeedback,
  extraAction,
  onCapture,
  ...promptProps
}: PhotoViewfinderProps): ReactElement {
  const { colors } = useAppTheme();
  const { PhotoCamera } = useServices();
  const insets = useSafeAreaInsets();
  const camera = useCameraState();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [isBusy, setIsBusy] = useState(false);
  const panelStyle = { backgroundColor: colors.background };
  const cameraInsets = {
    top: insets.top,
    bottom: insets.bottom + MIN_PANEL_HEIGHT,
  };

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
      background={
        <View style={[styles.camera, cameraInsets]}>
          <PhotoCamera ref={cameraRef} {...camera.viewProps} />
        </View>
      }
      contentStyle={styles.content}
      footerStyle={[panelStyle, { paddingBottom: insets.bottom + spacing.md }]}
      footer={
        <>
          {extraAction && <PillButton {...extraAction} />}
          <CaptureControls
            camera={camera}
            isBusy={isBusy}
            onCapture={startCapture}
          />
        </>
      }
    >
      <PromptCard {...promptProps} />
      <View style={[styles.panel, panelStyle]}>
        <CaptureFeedback {...(isBusy ? busyFeedback : feedback)} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { position: 'absolute', width: '100%' },
  // The gap is the minimum height of uncovered picture. Longer text scrolls.
  content: {
    justifyContent: 'space-between',
    gap: 80,
    paddingHorizontal: 0,
    paddingBottom: 0,
  },
  panel: {
    padding: spacing.xl,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
