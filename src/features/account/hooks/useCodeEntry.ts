import { useMutation } from '@tanstack/react-query';
import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';

import { accountApiAtom, signInAtom } from '../../../atoms/accountAtoms';
import { CODE_LENGTH, parseCode } from '../services/signInInput';
import { useRequestCode } from './useRequestCode';

interface CodeEntry {
  code: string;
  error: Error | null;
  isVerifying: boolean;
  isResending: boolean;
  isResent: boolean;
  /** Verifies the code as soon as it is complete. */
  changeCode: (text: string) => void;
  verifyCode: () => void;
  resendCode: () => void;
}

export function useCodeEntry(email: string): CodeEntry {
  const api = useAtomValue(accountApiAtom);
  const signIn = useSetAtom(signInAtom);
  const [code, setCode] = useState('');
  const resend = useRequestCode();
  const verification = useMutation({
    async mutationFn(completeCode: string) {
      const { token, profile } = await api.verifyEmailCode({
        email,
        code: completeCode,
      });
      await signIn({ profile, credentials: { token } });
    },
  });

  function changeCode(text: string): void {
    const nextCode = parseCode(text, code);
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (resend.isError) {
      resend.reset();
    }
    if (nextCode.length === CODE_LENGTH) {
      verification.mutate(nextCode);
    } else {
      verification.reset();
    }
  }

  function resendCode(): void {
    verification.reset();
    resend.mutate(email, { onSuccess: () => setCode('') });
  }

  return {
    code,
    error: verification.error ?? resend.error,
    isVerifying: verification.isPending,
    isResending: resend.isPending,
    isResent: resend.isSuccess,
    changeCode,
    verifyCode: () => verification.mutate(code),
    resendCode,
  };
}
