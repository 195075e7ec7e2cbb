import { BackHandler } from 'react-native';

import { runAndSettle } from './renderApp';

type BackListener = () => boolean | null | undefined;

/**
 * Adds Android's back button to the iOS test platform; call it before rendering. The returned
 * function presses the button and resolves to false if the press would leave the app.
 */
export function installBackButton() {
  let listeners: BackListener[] = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners = [listener as BackListener, ...listeners];
      return {
        remove() {
          listeners = listeners.filter(other => other !== listener);
        },
      };
    });

  return async function pressBackButton() {
    let isHandled = false;
    await runAndSettle(() => {
      isHandled = listeners.some(listener => listener());
    });
    return isHandled;
  };
}
