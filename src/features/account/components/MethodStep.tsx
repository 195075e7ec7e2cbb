import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signInFormAtom } from '../../../atoms/signInFormAtom';
import { AppMark } from '../../../components/AppMark';
import { InlineError } from '../../../components/InlineError';
import { PillButton } from '../../../components/PillButton';
import { TextField } from '../../../components/TextField';
import { hasErrorCode } from '../../../core/api/ApiError';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useProviderSignIn } from '../hooks/useProviderSignIn';
import { useRequestCode } from '../hooks/useRequestCode';
import { formatAccountError } from '../services/formatAccountError';
import { OrDivider } from './OrDivider';
import { ProviderButtons } from './ProviderButtons';
import { StepHeading } from './StepHeading';

export function MethodStep(): ReactElement {
  const { t } = useTranslation();
  const [{ emailInput }, setForm] = useAtom(signInFormAtom);
  const providerSignIn = useProviderSignIn();
  const codeRequest = useRequestCode();
  const isBusy = providerSignIn.isPending || codeRequest.isPending;
  const isEmailInvalid = hasErrorCode(codeRequest.error, 'invalid_email');
  const isShortWindow = useIsShortWindow();
  // Only the email form fits above the keyboard of a small phone.
  const isKeyboardVisible = useIsKeyboardVisible();

  function changeEmail(text: string): void {
    setForm(form => ({ ...form, emailInput: text }));
    if (codeRequest.isError) {
      codeRequest.reset();
    }
  }

  function requestCode(): void {
    if (!isBusy) {
      providerSignIn.reset();
      codeRequest.mutate(emailInput);
    }
  }

  return (
    <>
      {isKeyboardVisible ? (
        <StepHeading title={t('account.signIn.title')} />
      ) : (
        <>
          {!isShortWindow && <AppMark />}
          <StepHeading title={t('account.signIn.title')}>
            {t('account.signIn.body')}
          </StepHeading>
          <ProviderButtons
            isBusy={isBusy}
            pendingProvider={
              providerSignIn.isPending ? providerSignIn.variables : null
            }
            onPress={provider => {
              codeRequest.reset();
              providerSignIn.mutate(provider);
            }}
          />
          {providerSignIn.error && (
            <InlineError
              message={formatAccountError(providerSignIn.error, t)}
            />
          )}
          <OrDivider />
        </>
      )}
      <TextField
        label={t('account.signIn.email')}
        placeholder={t('account.signIn.emailPlaceholder')}
        value={emailInput}
        errorMessage={isEmailInvalid ? t('account.errors.invalidEmail') : null}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={changeEmail}
        onSubmitEditing={requestCode}
      />
      {codeRequest.error && !isEmailInvalid && (
        <InlineError message={formatAccountError(codeRequest.error, t)} />
      )}
      <PillButton
        label={t('account.signIn.sendCode')}
        loading={codeRequest.isPending}
        disabled={providerSignIn.isPending}
        onPress={requestCode}
      />
    </>
  );
}
