import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useAtom } from 'jotai';
import { type ReactElement, useCallback, useEffect, useMemo } from 'react';

import {
  navigationStateAtom,
  requestedTabAtom,
} from '../../atoms/navigationAtoms';
import { createNavigationTheme } from '../../theme/navigationTheme';
import { useAppTheme } from '../../theme/useAppTheme';
import { MainStack } from './MainStack';

export function MainNavigation(): ReactElement {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const containerRef = useNavigationContainerRef();
  const [navigationState, setNavigationState] = useAtom(navigationStateAtom);
  const [requestedTab, setRequestedTab] = useAtom(requestedTabAtom);

  const openRequestedTab = useCallback((): void => {
    if (requestedTab !== null && containerRef.isReady()) {
      containerRef.navigate('Tabs', { screen: requestedTab }, { pop: true });
      setRequestedTab(null);
    }
  }, [containerRef, requestedTab, setRequestedTab]);

  useEffect(openRequestedTab, [openRequestedTab]);

  return (
    <NavigationContainer
      ref={containerRef}
      theme={navigationTheme}
      initialState={navigationState}
      onStateChange={setNavigationState}
      onReady={openRequestedTab}
    >
      <MainStack />
    </NavigationContainer>
  );
}
