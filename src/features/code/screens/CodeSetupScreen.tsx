import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ComponentAction } from '../../../components/ComponentAction';
import { CodeOverview } from '../components/CodeOverview';
import { SetupScanner } from '../components/SetupScanner';
import { useDraftCodes } from '../hooks/useDraftCodes';
import type { CodeSlot } from '../services/codeSets';

/** Each code goes straight into the draft, so leaving loses nothing. */
export function CodeSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { codeSet, storeCode } = useDraftCodes();
  const [scanningSlot, setScanningSlot] = useState<CodeSlot | null>(null);
  const backAction: Required<ComponentAction> = {
    icon: 'arrow-left',
    label: t('common.back'),
    onPress: () => navigation.goBack(),
  };

  usePreventRemove(scanningSlot !== null, () => setScanningSlot(null));

  if (scanningSlot === null) {
    return <CodeOverview backAction={backAction} onScan={setScanningSlot} />;
  }
  return (
    <SetupScanner
      slot={scanningSlot}
      codeSet={codeSet}
      exitAction={backAction}
      onConfirm={code => {
        storeCode(scanningSlot, { ...code, isGenerated: false });
        setScanningSlot(null);
      }}
    />
  );
}
