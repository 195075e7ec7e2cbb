import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { accountAtom } from '../../../atoms/accountAtoms';
import { signInFormAtom } from '../../../atoms/signInFormAtom';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { spacing } from '../../../theme/spacing';
import { CodeStep } from '../components/CodeStep';
import { MethodStep } from '../components/MethodStep';
import { useReturnToSettings } from '../hooks/useReturnToSettings';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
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
    <Screen
      header={
        <ScreenHeader
          leadingAction={{
            icon: 'arrow-left',
            label: t('common.back'),
            onPress: navigation.goBack,
          }}
        />
      }
      contentStyle={styles.content}
    >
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
