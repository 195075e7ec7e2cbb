import { atom } from 'jotai';

import { ActionError } from '../core/ActionError';
import { i18n } from '../core/i18n/i18n';
import { servicesAtom } from './servicesAtom';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const snackbarAtom = atom<SnackbarMessage | null>(null);

/** The mounted screen footers, which a snackbar must not cover. */
export const footerLayoutsAtom = atom<{ height: number }[]>([]);

export const reportErrorAtom = atom(null, (get, set, error: unknown): void => {
  if (error instanceof ActionError) {
    set(snackbarAtom, { text: i18n.t(`errors.${error.code}`) });
    return;
  }
  get(servicesAtom).logger.logError(
    'Unexpected failure of a user action',
    error,
  );
  set(snackbarAtom, { text: i18n.t('errors.unexpected') });
});
