import { useNavigation } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { readinessProblemsAtom } from '../../../atoms/readinessAtoms';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { RoundIconButton } from '../../../components/RoundIconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useMotionSensorCheck } from '../../../hooks/useMotionSensorCheck';
import { AlarmList } from '../components/AlarmList';
import { useAlarmRowActions } from '../hooks/useAlarmRowActions';

const hasProblemsAtom = atom(get => get(readinessProblemsAtom).length > 0);

export function AlarmListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasProblems = useAtomValue(hasProblemsAtom);
  const { dialogProps, requestConfirmation } = useConfirmation();
  const actions = useAlarmRowActions(requestConfirmation);
  useMotionSensorCheck();

  const headerButtons = (
    <>
      <RoundIconButton
        icon={hasProblems ? 'shield-alert-outline' : 'shield-check-outline'}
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
