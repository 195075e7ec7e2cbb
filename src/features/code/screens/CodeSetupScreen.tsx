import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useBackAction } from '../../../components/useBackAction';
import { CodeOverview } from '../components/CodeOverview';
import { SetupScanner } from '../components/SetupScanner';
import { useDraftCodes } from '../hooks/useDraftCodes';
import type { CodeSlot } from '../services/codeSets';

/** Each code goes straight into the draft, so leaving loses nothing. */
export function CodeSetupScreen(): ReactElement {
  const { codeSet, storeCode } = useDraftCodes();
  const [scanningSlot, setScanningSlot] = useState<CodeSlot | null>(null);
  const backAction = useBackAction();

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
