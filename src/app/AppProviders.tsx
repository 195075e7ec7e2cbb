import { useAtomValue } from 'jotai';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { settingsAtom } from '../atoms/stateAtoms';
import { TaskDescriptorsContext } from '../components/task/TaskDescriptor';
import { i18n } from '../core/i18n/i18n';
import { AccountProvider } from '../features/account/components/AccountProvider';
import { darkTheme, lightTheme } from '../theme/themes';
import { taskDescriptors } from './taskDescriptors';

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme();
  const { theme } = useAtomValue(settingsAtom);
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={isDark ? darkTheme : lightTheme}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <I18nextProvider i18n={i18n}>
            <TaskDescriptorsContext value={taskDescriptors}>
              <AccountProvider>{children}</AccountProvider>
            </TaskDescriptorsContext>
          </I18nextProvider>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
