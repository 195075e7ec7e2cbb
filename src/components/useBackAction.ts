import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ComponentAction } from './ComponentAction';

/** The action that returns from a pushed screen to the previous one. */
export function useBackAction(): Required<ComponentAction> {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return {
    icon: 'arrow-left',
    label: t('common.back'),
    onPress: () => navigation.goBack(),
  };
}
