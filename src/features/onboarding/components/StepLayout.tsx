import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DarkThemeScope } from '../../../components/DarkThemeScope';
import { HeadlineMessage } from '../../../components/HeadlineMessage';
import {
  type HorizonScene,
  HorizonScreen,
} from '../../../components/HorizonScreen';
import { RoundIconButton } from '../../../components/RoundIconButton';
import { MIN_TOUCH_TARGET, spacing } from '../../../theme/spacing';
import type { StepProps } from '../hooks/useOnboardingSteps';
import { IllustrationFrame } from './illustrations/IllustrationFrame';

export interface StepLayoutProps extends StepProps {
  scene: HorizonScene;
  illustration?: ReactNode;
  title: string;
  body?: string;
  /** Shown below the message. */
  children?: ReactNode;
  footer: ReactNode;
}

export function StepLayout({
  controls: { isReplay, showPreviousStep, finishOnboarding },
  scene,
  illustration,
  title,
  body,
  children,
  footer,
}: StepLayoutProps): ReactElement {
  const { t } = useTranslation();

  return (
    <DarkThemeScope>
      <HorizonScreen
        scene={scene}
        groundContent={
          <>
            <HeadlineMessage title={title} body={body} />
            {children}
          </>
        }
        footer={footer}
      >
        <View style={styles.header}>
          {showPreviousStep && (
            <RoundIconButton
              icon="arrow-left"
              label={t('common.back')}
              onPress={showPreviousStep}
            />
          )}
          {isReplay && (
            <RoundIconButton
              icon="close"
              label={t('common.close')}
              onPress={finishOnboarding}
              style={styles.closeButton}
            />
          )}
        </View>
        <IllustrationFrame>{illustration}</IllustrationFrame>
      </HorizonScreen>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
  },
  closeButton: { marginStart: 'auto' },
});
