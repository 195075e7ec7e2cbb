import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components/ScreenHeader';

interface SettingsHeaderProps {
  title: string;
}

export function SettingsHeader({ title }: SettingsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenHeader
      title={title}
      leadingAction={{
        icon: 'arrow-left',
        label: t('common.back'),
        onPress: navigation.goBack,
      }}
    />
  );
}
