import { useSetAtom } from 'jotai';

import { reportErrorAtom } from '../atoms/snackbarAtoms';

/** Returns a stable rejection handler that tells the user: `saveAlarm(draft).catch(reportError)`. */
export function useReportError(): (error: unknown) => void {
  return useSetAtom(reportErrorAtom);
}
