import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { StatusPill } from '../../../components/StatusPill';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';

const FADE_TIMING = { duration: 150 };

interface RejectionMessageProps {
  isVisible: boolean;
}

/** Keeps its space while hidden, so that the counter does not move. */
export function RejectionMessage({
  isVisible,
}: RejectionMessageProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, FADE_TIMING),
  }));

  return (
    <View aria-hidden={!isVisible}>
      <Animated.View accessible role="alert" style={opacityStyle}>
        <StatusPill
          tone="sky"
          size={isShortWindow ? 'regular' : 'large'}
          icon="alert-circle-outline"
          label={t('jump.rejected')}
        />
      </Animated.View>
    </View>
  );
}
