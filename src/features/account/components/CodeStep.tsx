import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { SentCode } from '../../../atoms/signInFormAtom';
import { InlineError } from '../../../components/InlineError';
import { PillButton } from '../../../components/PillButton';
import { hasErrorCode } from '../../../core/api/ApiError';
import { spacing } from '../../../theme/spacing';
import { useCodeEntry } from '../hooks/useCodeEntry';
import { formatAccountError } from '../services/formatAccountError';
import { CODE_LENGTH } from '../services/signInInput';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  sentCode: SentCode;
  onChangeEmail: () => void;
}

export function CodeStep({
  sentCode: { email, resendAt },
  onChangeEmail,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const entry = useCodeEntry(email);
  const isCodeRejected =
    hasErrorCode(entry.error, 'invalid_code') ||
    hasErrorCode(entry.error, 'too_many_attempts');

  return (
    <>
      <StepHeading title={t('account.code.title')}>
        {t(entry.isResent ? 'account.code.resentBody' : 'account.code.body')}{' '}
        <Text variant="titleSmall">{email}</Text>
      </StepHeading>
      <CodeInput
        code={entry.code}
        isInvalid={isCodeRejected}
        onChangeText={entry.changeCode}
      />
      {entry.error && (
        <InlineError message={formatAccountError(entry.error, t)} />
      )}
      <PillButton
        label={t('account.code.submit')}
        loading={entry.isVerifying}
        disabled={entry.code.length < CODE_LENGTH || isCodeRejected}
        onPress={entry.verifyCode}
        style={styles.submitButton}
      />
      <View>
        <ResendButton
          resendAt={resendAt}
          loading={entry.isResending}
          disabled={entry.isVerifying}
          onPress={entry.resendCode}
        />
        <PillButton
          label={t('account.code.changeEmail')}
          variant="text"
          size="small"
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginTop: spacing.md },
});
