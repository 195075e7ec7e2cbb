import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { deviceStatusAtom } from '../../../atoms/deviceStatusAtoms';
import { updateSettingsAtom } from '../../../atoms/settingsActions';
import { settingsAtom } from '../../../atoms/stateAtoms';
import { AppIcon } from '../../../components/AppIcon';
import { BackHeader } from '../../../components/BackHeader';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SectionCard } from '../../../components/SectionCard';
import { formatTime } from '../../../core/time/formatting';
import { useReportError } from '../../../hooks/useReportError';
import { THEME_PREFERENCES, TIME_FORMATS } from '../../../models/Settings';
import { useAppTheme } from '../../../theme/useAppTheme';

const THEME_ICONS = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
} as const;

/** After noon, where the digits of the two formats differ. */
const EXAMPLE_TIME = '18:30';

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const reportError = useReportError();
  const settings = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  const { region } = useAtomValue(deviceStatusAtom);
  const exampleTimes = {
    system: formatTime(EXAMPLE_TIME, region.uses24HourClock),
    '12h': formatTime(EXAMPLE_TIME, false),
    '24h': formatTime(EXAMPLE_TIME, true),
  };

  return (
    <Screen header={<BackHeader title={t('settings.appearance.title')} />}>
      <SectionCard title={t('settings.appearance.theme')} variant="rows">
        <View role="radiogroup" aria-label={t('settings.appearance.theme')}>
          {THEME_PREFERENCES.map(theme => (
            <ListRow
              key={theme}
              title={t(`settings.appearance.themes.${theme}`)}
              checked={theme === settings.theme}
              trailing={
                <AppIcon
                  name={THEME_ICONS[theme]}
                  color={colors.onSurfaceVariant}
                />
              }
              onPress={() => {
                updateSettings({ theme }).catch(reportError);
              }}
            />
          ))}
        </View>
      </SectionCard>
      <SectionCard title={t('settings.appearance.timeFormat')} variant="rows">
        <View
          role="radiogroup"
          aria-label={t('settings.appearance.timeFormat')}
        >
          {TIME_FORMATS.map(timeFormat => (
            <ListRow
              key={timeFormat}
              title={t(`settings.appearance.timeFormats.${timeFormat}`)}
              description={exampleTimes[timeFormat]}
              checked={timeFormat === settings.timeFormat}
              onPress={() => {
                updateSettings({ timeFormat }).catch(reportError);
              }}
            />
          ))}
        </View>
      </SectionCard>
    </Screen>
  );
}
