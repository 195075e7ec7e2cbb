import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RequestConfirmation } from '../../../hooks/useConfirmation';
import { useReportError } from '../../../hooks/useReportError';

/** Asks before any way out of the screen while a generated code has no confirmed copy. */
export function useExitConfirmation(
  hasUnexportedCode: boolean,
  requestConfirmation: RequestConfirmation,
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportError = useReportError();

  async function exitIfConfirmed(action: NavigationAction): Promise<void> {
    const isConfirmed = await requestConfirmation(
      t('code.unexportedDialog', { returnObjects: true }),
    );
    if (isConfirmed) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasUnexportedCode, ({ data }) => {
    exitIfConfirmed(data.action).catch(reportError);
  });
}
