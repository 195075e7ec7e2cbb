import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { InlineError } from '../../../components/InlineError';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { ProgressSummary } from '../../../core/progress/summarizeProgress';
import { useBackButton } from '../../../hooks/useBackButton';
import { radius, spacing } from '../../../theme/spacing';
import { useCardSharing } from '../hooks/useCardSharing';
import { SHARE_CARD_SIZE, ShareCard } from './ShareCard';

/** The fraction of the window's height that the card can fill. */
const MAX_CARD_HEIGHT_RATIO = 0.54;

interface ShareViewProps {
  summary: ProgressSummary;
  onClose: () => void;
}

/**
 * Not a modal: when an alarm unmounts a modal under the share sheet, iOS
 * dismisses only the sheet, and the modal would cover the ringing screen.
 */
export function ShareView({ summary, onClose }: ShareViewProps): ReactElement {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const { cardRef, status, startShare } = useCardSharing();
  const hasFailed = status === 'failed';
  const scale = Math.min(
    (windowSize.width - 2 * spacing.lg) / SHARE_CARD_SIZE.width,
    (windowSize.height * MAX_CARD_HEIGHT_RATIO) / SHARE_CARD_SIZE.height,
  );
  const frameSize = {
    width: SHARE_CARD_SIZE.width * scale,
    height: SHARE_CARD_SIZE.height * scale,
  };
  useBackButton(onClose);

  return (
    <Screen
      edges={['top']}
      header={
        <ScreenHeader
          title={t('progress.share.title')}
          leadingAction={{
            icon: 'close',
            label: t('common.close'),
            onPress: onClose,
          }}
        />
      }
      footer={
        <>
          {hasFailed && <InlineError message={t('progress.share.failed')} />}
          <PillButton
            label={t(hasFailed ? 'common.retry' : 'progress.share.action')}
            icon={hasFailed ? 'refresh' : 'share-variant'}
            loading={status === 'sharing'}
            onPress={startShare}
          />
        </>
      }
      contentStyle={styles.content}
    >
      {/* The scale and the round corners are on ancestors, so the image has neither. */}
      <View style={[styles.frame, frameSize]}>
        <View style={[SHARE_CARD_SIZE, { transform: [{ scale }] }]}>
          <ShareCard ref={cardRef} summary={summary} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', paddingBottom: 0 },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
