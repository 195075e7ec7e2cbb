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
import { useAppTheme } from '../../../theme/useAppTheme';
import { ScanFrame } from './ScanFrame';

/**
 * `frameRatio` is the side of the frame over the window height. `messageHeight`
 * fits the message at 200% text size, so that it never moves or covers the frame.
 */
const METRICS = {
  regular: { frameRatio: 0.32, messageHeight: 136 },
  short: { frameRatio: 0.28, messageHeight: 104 },
};
/** Keeps the title on one line at a width of 320 points. */
const MAX_TITLE_FONT_SCALE = 1.2;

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
  const { frameRatio, messageHeight } =
    METRICS[isShortWindow ? 'short' : 'regular'];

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
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.text}
          >
            {title}
          </Text>
          <Text variant="bodyLarge" style={styles.text}>
            {instruction}
          </Text>
        </View>
        <View testID="scan-frame" style={styles.frameRow}>
          <View style={[styles.scrim, styles.fill]} />
          <ScanFrame size={Math.round(height * frameRatio)} />
          <View style={[styles.scrim, styles.fill]} />
        </View>
        <View style={[styles.scrim, styles.message, { height: messageHeight }]}>
          {errorMessage !== null && (
            <StatusPill
              icon="alert-circle-outline"
              label={errorMessage}
              tone="sky"
              size={isShortWindow ? 'regular' : 'large'}
            />
          )}
        </View>
      </ScrollView>
      <View style={[styles.scrim, { paddingBottom: insets.bottom }]}>
        <View style={styles.controls}>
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
    flexGrow: 4,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  text: { color: skyColors.onDark, textAlign: 'center' },
  frameRow: { flexDirection: 'row' },
  message: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  controls: {
    height: TORCH_BUTTON_SIZE,
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
  },
});
