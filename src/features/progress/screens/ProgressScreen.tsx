import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { useHistory } from '../../../hooks/useHistory';
import { useAppTheme } from '../../../theme/useAppTheme';
import { ProgressLayout } from '../components/ProgressLayout';
import { ProgressOverview } from '../components/ProgressOverview';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { history, hasLoadFailed, retryLoad } = useHistory();

  if (hasLoadFailed) {
    return (
      <ProgressLayout>
        <EmptyState
          title={t('progress.loadFailed.title')}
          body={t('progress.loadFailed.body')}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: retryLoad,
          }}
        />
      </ProgressLayout>
    );
  }
  if (history === null) {
    return (
      <ProgressLayout>
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.primary}
          style={styles.spinner}
        />
      </ProgressLayout>
    );
  }
  if (history.length === 0) {
    return (
      <ProgressLayout>
        <EmptyState
          title={t('progress.empty.title')}
          body={t('progress.empty.body')}
          action={{
            label: t('progress.empty.action'),
            icon: 'alarm',
            onPress: () => navigation.navigate('Tabs', { screen: 'Alarms' }),
          }}
        />
      </ProgressLayout>
    );
  }
  return <ProgressOverview history={history} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
});
