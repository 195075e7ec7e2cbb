import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { accountAtom } from '../../../atoms/accountAtoms';
import { signInFormAtom } from '../../../atoms/signInFormAtom';
import { BackHeader } from '../../../components/BackHeader';
import { Screen } from '../../../components/Screen';
import { spacing } from '../../../theme/spacing';
import { CodeStep } from '../components/CodeStep';
import { MethodStep } from '../components/MethodStep';
import { useReturnToSettings } from '../hooks/useReturnToSettings';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useAtomValue(accountAtom) !== null;
  const [{ isEnteringCode, sentCode }, setForm] = useAtom(signInFormAtom);

  function closeCodeStep(): void {
    setForm(form => ({ ...form, isEnteringCode: false }));
  }

  // Every way back, the system's included, leads from the code step to the first step.
  usePreventRemove(isEnteringCode && !isSignedIn, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') {
      closeCodeStep();
    } else {
      navigation.dispatch(action);
    }
  });
  useReturnToSettings(isSignedIn);

  return (
    <Screen header={<BackHeader />} contentStyle={styles.content}>
      {isEnteringCode && sentCode ? (
        <CodeStep sentCode={sentCode} onChangeEmail={closeCodeStep} />
      ) : (
        <MethodStep />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
});
