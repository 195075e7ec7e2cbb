import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { requestedTabAtom } from '../../../atoms/navigationAtoms';
import { completedSessionAtom } from '../../../atoms/sessionActions';
import { PillButton } from '../../../components/PillButton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBackButton } from '../../../hooks/useBackButton';
import type { OpenSession } from '../../../models/Session';
import { spacing } from '../../../theme/spacing';
import { SuccessScene } from '../components/SuccessScene';
import { SuccessStats } from '../components/SuccessStats';
import { SuccessTile } from '../components/SuccessTile';

/** Keeps the title on one line at a width of 320 points. */
const MAX_TITLE_FONT_SCALE = 1.25;

interface SuccessScreenProps {
  session: OpenSession;
}

export function SuccessScreen({ session }: SuccessScreenProps): ReactElement {
  const { t } = useTranslation();
  const setCompletedSession = useSetAtom(completedSessionAtom);
  const setRequestedTab = useSetAtom(requestedTabAtom);
  const title = t(
    session.isTest ? 'progress.success.testTitle' : 'progress.success.title',
  );

  function closeScreen(): void {
    setCompletedSession(null);
  }

  function openProgress(): void {
    setRequestedTab('Progress');
    closeScreen();
  }

  useBackButton(closeScreen);

  useAnnouncement(title);

  return (
    <SuccessScene
      footer={
        <>
          <PillButton
            variant="accent"
            label={t('common.done')}
            onPress={closeScreen}
          />
          {/* After a test, opening Progress would close the editor and lose its draft. */}
          {!session.isTest && (
            <PillButton
              variant="plain"
              size="small"
              label={t('tabs.progress')}
              onPress={openProgress}
            />
          )}
        </>
      }
    >
      <Text
        role="heading"
        variant="displaySmall"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.tiles}>
        {session.isTest ? (
          <SuccessTile>
            <Text variant="bodyLarge" style={styles.testBody}>
              {t('progress.success.testBody')}
            </Text>
          </SuccessTile>
        ) : (
          <SuccessStats session={session} />
        )}
      </View>
    </SuccessScene>
  );
}

const styles = StyleSheet.create({
  title: { textAlign: 'center' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  testBody: { paddingHorizontal: spacing.sm, textAlign: 'center' },
});
