import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraProblemScreen } from '../../../components/camera/CameraProblemScreen';
import {
  TORCH_BUTTON_SIZE,
  TorchButton,
} from '../../../components/camera/TorchButton';
import { useCameraState } from '../../../components/camera/useCameraState';
import type { ComponentAction } from '../../../components/ComponentAction';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StatusPill } from '../../../components/StatusPill';
import type { ScannedCode } from '../../../core/platform/Camera';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useServices } from '../../../hooks/useServices';
import { skyColors } from '../../../theme/sky';
import { spacing } from '../../../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';
import { ScanFrame } from './ScanFrame';

/** The side of the scan frame, as a fraction of the window height. */
const FRAME_HEIGHT_RATIO = 0.32;

interface ScannerViewfinderProps {
  title: string;
  instruction: string;
  errorMessage: string | null;
  onScan: (codes: ScannedCode[]) => void;
  /** Absent while an alarm rings. */
  exitAction?: ComponentAction;
}

export function ScannerViewfinder({
  title,
  instruction,
  errorMessage,
  onScan,
  exitAction,
}: ScannerViewfinderProps): ReactElement {
  const { colors } = useAppTheme();
  const { CodeScanner } = useServices();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const camera = useCameraState();

  if (camera.problem) {
    return (
      <CameraProblemScreen
        problem={camera.problem}
        onRetry={camera.clearFailure}
        exitAction={exitAction}
      />
    );
  }
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <CodeScanner {...camera.viewProps} onScan={onScan} />
      <View style={[styles.scrim, { paddingTop: insets.top }]}>
        {exitAction && (
          <ScreenHeader leadingAction={{ icon: 'close', ...exitAction }} />
        )}
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.scrim, styles.prompt]}>
          <Text
            role="heading"
            variant="headlineLarge"
            maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
            style={styles.text}
          >
            {title}
          </Text>
          <Text variant="bodyLarge" style={styles.text}>
            {instruction}
          </Text>
        </View>
        <View style={styles.frameRow}>
          <View style={[styles.scrim, styles.fill]} />
          <ScanFrame size={Math.round(height * FRAME_HEIGHT_RATIO)} />
          <View style={[styles.scrim, styles.fill]} />
        </View>
        <View style={[styles.scrim, styles.spacer]} />
      </ScrollView>
      <View style={[styles.scrim, { paddingBottom: insets.bottom }]}>
        <View style={styles.controls}>
          {errorMessage !== null && (
            <StatusPill
              icon="alert-circle-outline"
              label={errorMessage}
              tone="sky"
              size={isShortWindow ? 'regular' : 'large'}
              style={styles.error}
            />
          )}
          <TorchButton camera={camera} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: skyColors.darkOverlay },
  content: { flexGrow: 1 },
  prompt: {
    flexGrow: 2,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  text: { color: skyColors.onDark, textAlign: 'center' },
  frameRow: { flexDirection: 'row' },
  spacer: { flexGrow: 1, flexBasis: 72 },
  controls: {
    height: TORCH_BUTTON_SIZE,
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
  },
  // Out of the layout flow, so that the frame stays still when it appears.
  error: { position: 'absolute', bottom: TORCH_BUTTON_SIZE + spacing.lg },
});
