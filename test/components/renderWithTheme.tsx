import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { PaperProvider } from 'react-native-paper';

import { lightTheme } from '../../src/theme/themes';

function ThemeWrapper({ children }: PropsWithChildren) {
  return <PaperProvider theme={lightTheme}>{children}</PaperProvider>;
}

export function renderWithTheme(element: ReactElement) {
  return render(element, { wrapper: ThemeWrapper });
}
