import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { reconcileAlarmsAtom } from '../../../atoms/engine/reconcileAlarmsAtom';
import {
  checkMotionSensorAtom,
  readinessChecksAtom,
  readinessProblemsAtom,
} from '../../../atoms/readinessAtoms';
import { BackHeader } from '../../../components/BackHeader';
import { PillButton } from '../../../components/PillButton';
import { ReadinessBanner } from '../../../components/ReadinessBanner';
import { Screen } from '../../../components/Screen';
import { useMotionSensorCheck } from '../../../hooks/useMotionSensorCheck';
import { useReportError } from '../../../hooks/useReportError';
import { spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import { PassedChecks } from '../components/PassedChecks';
import { ReadinessSummary } from '../components/ReadinessSummary';

export function ReadinessScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const checks = useAtomValue(readinessChecksAtom);
  const problems = useAtomValue(readinessProblemsAtom);
  const checkMotionSensor = useSetAtom(checkMotionSensorAtom);
  const reconcileAlarms = useSetAtom(reconcileAlarmsAtom);
  const reportError = useReportError();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const passedChecks = checks.filter(({ result }) => result === 'passed');
  useMotionSensorCheck();

  function refreshChecks(): void {
    setIsRefreshing(true);
    Promise.all([reconcileAlarms(), checkMotionSensor()])
      .finally(() => setIsRefreshing(false))
      .catch(reportError);
  }

  return (
    <Screen header={<BackHeader title={t('readiness.title')} />}>
      <ReadinessSummary
        problemCount={problems.length}
        hasPendingCheck={checks.some(({ result }) => result === 'pending')}
      />
      {problems.map(problem => (
        <ReadinessBanner key={problem} problem={problem} />
      ))}
      {passedChecks.length > 0 && <PassedChecks checks={passedChecks} />}
      <Text
        variant="bodyMedium"
        style={[styles.footnote, { color: colors.onSurfaceVariant }]}
      >
        {t('readiness.footnote')}
      </Text>
      <PillButton
        variant="tonal"
        icon="refresh"
        label={t('readiness.checkAgain')}
        loading={isRefreshing}
        onPress={refreshChecks}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.sm },
});
