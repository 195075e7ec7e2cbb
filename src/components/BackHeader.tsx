import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from './ScreenHeader';

interface BackHeaderProps {
  title?: string;
}

/** The header of a pushed screen, with a button that returns to the previous one. */
export function BackHeader({ title }: BackHeaderProps): ReactElement {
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
