import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { lightTheme } from '../theme/themes';

/** Keeps its children light whatever the appearance setting is. */
export function LightThemeScope({ children }: PropsWithChildren): ReactElement {
  return (
    <ThemeProvider theme={lightTheme}>
      <StatusBar barStyle="dark-content" />
      {children}
    </ThemeProvider>
  );
}
