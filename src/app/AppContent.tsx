import { atom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasResolvedSessionsAtom } from '../atoms/engine/resolveSessionsAtom';
import { openAppAtom } from '../atoms/engine/startAlarmEngine';
import { isStateLoadedAtom } from '../atoms/engine/storageAtoms';
import { completedSessionAtom } from '../atoms/sessionActions';
import { activeSessionAtom } from '../atoms/stateAtoms';
import { useEntitlementRefresh } from '../features/paywall/hooks/useEntitlementRefresh';
import { RingingFlow } from '../features/ringing/components/RingingFlow';
import { useReportError } from '../hooks/useReportError';
import { darkTheme } from '../theme/themes';
import { ErrorScreen } from './ErrorScreen';
import { MainNavigation } from './navigation/MainNavigation';

const isRingingFlowVisibleAtom = atom(
  get => get(activeSessionAtom) !== null || get(completedSessionAtom) !== null,
);

export function AppContent(): ReactElement {
  const { t } = useTranslation();
  const hasResolvedSessions = useAtomValue(hasResolvedSessionsAtom);
  const isRingingFlowVisible = useAtomValue(isRingingFlowVisibleAtom);
  const isStateLoaded = useAtomValue(isStateLoadedAtom);
  const openApp = useSetAtom(openAppAtom);
  const reportError = useReportError();
  useEntitlementRefresh();

  if (!hasResolvedSessions) {
    return <View style={styles.launchBackground} />;
  }
  // Unmounting the navigator also closes its native dialogs, which no overlay could cover.
  if (isRingingFlowVisible) {
    return <RingingFlow />;
  }
  if (!isStateLoaded) {
    return (
      <ErrorScreen
        title={t('startup.loadFailedTitle')}
        body={t('startup.loadFailedBody')}
        onRetry={() => {
          openApp().catch(reportError);
        }}
      />
    );
  }
  return <MainNavigation />;
}

const styles = StyleSheet.create({
  launchBackground: { flex: 1, backgroundColor: darkTheme.colors.background },
});
