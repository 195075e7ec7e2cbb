import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { PillButton } from '../../../components/PillButton';
import { CardDots } from './CardDots';
import { StepLayout, type StepLayoutProps } from './StepLayout';

/** A drag is a swipe or a scroll, depending on the axis on which it first moves this far. */
const DIRECTION_THRESHOLD = 16;
const MIN_SWIPE_DISTANCE = 48;

interface CardLayoutProps extends Omit<StepLayoutProps, 'footer'> {
  cardNumber: number;
}

export function CardLayout({
  cardNumber,
  ...layoutProps
}: CardLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { showNextStep, showPreviousStep } = layoutProps.controls;
  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    failOffsetY: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    onDeactivate: ({ canceled, translationX }) => {
      if (canceled || Math.abs(translationX) < MIN_SWIPE_DISTANCE) {
        return;
      }
      if (translationX < 0) {
        showNextStep();
      } else {
        showPreviousStep?.();
      }
    },
  });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.card}>
        <StepLayout
          {...layoutProps}
          footer={
            <>
              <CardDots cardNumber={cardNumber} />
              <PillButton
                variant="accent"
                label={t('onboarding.next')}
                onPress={showNextStep}
              />
            </>
          }
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
