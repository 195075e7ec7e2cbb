import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { uses24HourClockAtom } from '../../../atoms/deviceStatusAtoms';
import { readinessProblemsAtom } from '../../../atoms/readinessAtoms';
import { updateSettingsAtom } from '../../../atoms/settingsActions';
import { settingsAtom } from '../../../atoms/stateAtoms';
import { ListRow } from '../../../components/ListRow';
import { SectionCard } from '../../../components/SectionCard';
import { REMINDER_TIME } from '../../../core/schedule/notificationBudget';
import { formatTime } from '../../../core/time/formatting';
import { SystemAlarmRow } from './SystemAlarmRow';
import { ToggleRow } from './ToggleRow';

export function AlarmsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const problemCount = useAtomValue(readinessProblemsAtom).length;

  return (
    <SectionCard title={t('settings.alarms.title')} variant="rows">
      <SystemAlarmRow />
      <ToggleRow
        icon="weather-night"
        title={t('settings.alarms.eveningReminder')}
        description={t('settings.alarms.eveningReminderBody', {
          time: formatTime(REMINDER_TIME, uses24HourClock),
        })}
        value={settings.eveningReminderEnabled}
        onValueChange={eveningReminderEnabled =>
          updateSettings({ eveningReminderEnabled })
        }
      />
      <ListRow
        icon={
          problemCount === 0 ? 'shield-check-outline' : 'shield-alert-outline'
        }
        title={t('readiness.title')}
        description={t('settings.alarms.problems', { count: problemCount })}
        showChevron
        onPress={() => navigation.navigate('Readiness')}
      />
    </SectionCard>
  );
}
