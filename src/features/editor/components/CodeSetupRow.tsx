import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeSet } from '../../../models/CodeSet';
import { SetupRow } from './SetupRow';

interface CodeSetupRowProps {
  codeSet: CodeSet | null;
  onPress: () => void;
}

export function CodeSetupRow({
  codeSet,
  onPress,
}: CodeSetupRowProps): ReactElement {
  const { t } = useTranslation();

  function describeCodes({ backupPayload, generated }: CodeSet): string {
    const mainCode = t(
      generated ? 'editor.code.generated' : 'editor.code.scanned',
    );
    return backupPayload === null
      ? t('editor.code.withoutBackup', { mainCode })
      : t('editor.code.withBackup', { mainCode });
  }

  return (
    <SetupRow
      title={t('editor.code.title')}
      description={codeSet ? describeCodes(codeSet) : t('editor.code.missing')}
      onPress={onPress}
    />
  );
}
