import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'jotai';
import type { PropsWithChildren } from 'react';

import { createAppStore } from '../../../src/atoms/servicesAtom';
import { useCameraState } from '../../../src/components/camera/useCameraState';
import { createFakeDevice } from '../../fakes/createFakeDevice';
import { DEFAULT_NOW } from '../../support/builders';

const Stack = createNativeStackNavigator();

function renderInStack() {
  jest.useFakeTimers();
  const store = createAppStore(createFakeDevice(new Date(DEFAULT_NOW)));
  const navigation = createNavigationContainerRef();
  const wrapper = ({ children }: PropsWithChildren) => (
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="PhotoSetup">{() => children}</Stack.Screen>
          <Stack.Screen name="Paywall">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>
  );
  return { navigation, ...renderHook(useCameraState, { wrapper }) };
}

it('pauses the camera while another screen covers it', () => {
  const { navigation, result } = renderInStack();

  act(() => navigation.navigate('Paywall'));
  expect(result.current.viewProps.isActive).toBe(false);

  act(() => navigation.goBack());
  expect(result.current.viewProps.isActive).toBe(true);
});
