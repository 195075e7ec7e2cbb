import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { useEffect } from 'react';

// The library sets one global flag, which any unmount would clear for all instances.
let mountCount = 0;

export function KeepAwake(): null {
  useEffect(() => {
    mountCount += 1;
    activateKeepAwake();
    return () => {
      mountCount -= 1;
      if (mountCount === 0) {
        deactivateKeepAwake();
      }
    };
  }, []);

  return null;
}
