import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundIconButton } from '../../../components/RoundIconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function ProgressLayout({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      edges={['top']}
      header={
        <ScreenHeader
          title={t('tabs.progress')}
          trailing={
            <RoundIconButton
              icon="cog-outline"
              label={t('common.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }
    >
      {children}
    </Screen>
  );
}
