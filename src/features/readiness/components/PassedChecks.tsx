import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon, type IconName } from '../../../components/AppIcon';
import { ListRow } from '../../../components/ListRow';
import { SectionCard } from '../../../components/SectionCard';
import type {
  CheckId,
  ReadinessCheck,
} from '../../../core/readiness/ReadinessCheck';
import { useAppTheme } from '../../../theme/useAppTheme';

const ICONS_BY_CHECK: Record<CheckId, IconName> = {
  schedule: 'calendar-clock-outline',
  storage: 'content-save-outline',
  notifications: 'bell-outline',
  systemAlarm: 'alarm',
  fullScreen: 'cellphone-lock',
  doNotDisturb: 'minus-circle-outline',
  powerSave: 'leaf',
  battery: 'battery-high',
  volume: 'volume-high',
  motionSensor: 'human-handsup',
  camera: 'camera-outline',
};

interface PassedChecksProps {
  checks: ReadinessCheck[];
}

export function PassedChecks({ checks }: PassedChecksProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <SectionCard variant="rows" title={t('readiness.passedTitle')}>
      {checks.map(({ id }) => (
        <ListRow
          key={id}
          icon={ICONS_BY_CHECK[id]}
          title={t(`readiness.checks.${id}.name`)}
          description={t(`readiness.checks.${id}.passed`)}
          trailing={<AppIcon name="check-circle" color={colors.primary} />}
        />
      ))}
    </SectionCard>
  );
}
