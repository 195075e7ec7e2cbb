import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { RoundIconButton } from '../../../components/RoundIconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useMotionSensorCheck } from '../../../hooks/useMotionSensorCheck';
import { AlarmList } from '../components/AlarmList';
import { useAlarmRowActions } from '../hooks/useAlarmRowActions';

export function AlarmListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogProps, requestConfirmation } = useConfirmation();
  const actions = useAlarmRowActions(requestConfirmation);
  useMotionSensorCheck();

  const headerButtons = (
    <>
      <RoundIconButton
        icon="shield-check-outline"
        label={t('readiness.title')}
        onPress={() => navigation.navigate('Readiness')}
      />
      <RoundIconButton
        icon="cog-outline"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen
      scrollable={false}
      edges={['top']}
      header={
        <ScreenHeader title={t('tabs.alarms')} trailing={headerButtons} />
      }
      contentStyle={styles.content}
    >
      <AlarmList actions={actions} />
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingBottom: 0 },
});
