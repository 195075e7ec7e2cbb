import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { darkTheme } from '../theme/themes';

/** Keeps its children dark whatever the appearance setting is. */
export function DarkThemeScope({ children }: PropsWithChildren): ReactElement {
  return (
    <ThemeProvider theme={darkTheme}>
      <StatusBar barStyle="light-content" />
      {children}
    </ThemeProvider>
  );
}
