import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { SectionCard } from '../../../components/SectionCard';
import { DeleteDataRow } from './DeleteDataRow';

const LINKS = [
  {
    route: 'Appearance',
    icon: 'theme-light-dark',
    titleKey: 'settings.appearance.title',
  },
  {
    route: 'Tutorial',
    icon: 'school-outline',
    titleKey: 'settings.app.replayTutorial',
  },
  {
    route: 'SafetyNotice',
    icon: 'alert-outline',
    titleKey: 'settings.app.safetyNotice',
  },
  {
    route: 'About',
    icon: 'information-outline',
    titleKey: 'settings.about.title',
  },
] as const;

export function AppSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SectionCard title={t('settings.app.title')} variant="rows">
      {LINKS.map(({ route, icon, titleKey }) => (
        <ListRow
          key={route}
          icon={icon}
          title={t(titleKey)}
          showChevron
          onPress={() => navigation.navigate(route)}
        />
      ))}
      <DeleteDataRow />
    </SectionCard>
  );
}
