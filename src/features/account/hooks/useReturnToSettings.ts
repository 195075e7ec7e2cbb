import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

export function useReturnToSettings(shouldReturn: boolean): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (shouldReturn) {
      navigation.dispatch(StackActions.popTo('Settings'));
    }
  }, [navigation, shouldReturn]);
}
