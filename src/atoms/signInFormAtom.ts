import { atomWithReset } from 'jotai/utils';

export interface SentCode {
  email: string;
  resendAt: Date;
}

interface SignInForm {
  emailInput: string;
  sentCode: SentCode | null;
  isEnteringCode: boolean;
}

/** Keeps an email sign-in in progress while a ringing alarm replaces the screen. */
export const signInFormAtom = atomWithReset<SignInForm>({
  emailInput: '',
  sentCode: null,
  isEnteringCode: false,
});
