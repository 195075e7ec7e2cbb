import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { addSeconds } from 'date-fns/addSeconds';
import { useAtom, useAtomValue } from 'jotai';

import { accountApiAtom } from '../../../atoms/accountAtoms';
import { type SentCode, signInFormAtom } from '../../../atoms/signInFormAtom';
import { ApiError } from '../../../core/api/ApiError';
import { useServices } from '../../../hooks/useServices';
import { parseEmail } from '../services/signInInput';

/** Mails a code to the typed address and opens the code step. */
export function useRequestCode(): UseMutationResult<SentCode, Error, string> {
  const { clock } = useServices();
  const api = useAtomValue(accountApiAtom);
  const [{ sentCode: previousCode }, setForm] = useAtom(signInFormAtom);

  async function requestCode(emailInput: string): Promise<SentCode> {
    const email = parseEmail(emailInput);
    if (email === null) {
      throw new ApiError('invalid_email');
    }
    // The server would refuse another code this soon, and the previous one is still valid.
    if (
      previousCode?.email === email &&
      clock.getNow() < previousCode.resendAt
    ) {
      return previousCode;
    }
    const { resendAfterSeconds } = await api.requestEmailCode({ email });
    return { email, resendAt: addSeconds(clock.getNow(), resendAfterSeconds) };
  }

  return useMutation({
    mutationFn: requestCode,
    onSuccess: sentCode =>
      setForm(form => ({ ...form, sentCode, isEnteringCode: true })),
  });
}
