import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { ComponentAction } from '../../../components/ComponentAction';
import { DarkThemeScope } from '../../../components/DarkThemeScope';
import type { ScannedCode } from '../../../core/platform/Camera';
import type { CodeSet } from '../../../models/CodeSet';
import { useCodeRejection } from '../hooks/useCodeRejection';
import { type CodeSlot, findSlot } from '../services/codeSets';
import { ScannerViewfinder } from './ScannerViewfinder';

interface SetupScannerProps {
  slot: CodeSlot;
  codeSet: CodeSet | null;
  exitAction: ComponentAction;
  onConfirm: (code: ScannedCode) => void;
}

/** Confirms a code at its second equal read, because a stored misread could never be matched. */
export function SetupScanner({
  slot,
  codeSet,
  exitAction,
  onConfirm,
}: SetupScannerProps): ReactElement {
  const { t } = useTranslation();
  const otherSlot = slot === 'primary' ? 'backup' : 'primary';
  const readPayloadsRef = useRef(new Set<string>());
  const { visibleMessage, rejectPayload } = useCodeRejection(
    t(`code.slots.${otherSlot}.duplicate`),
  );

  function handleScan(codes: ScannedCode[]): void {
    const readPayloads = readPayloadsRef.current;
    const confirmedCode = codes.find(code => readPayloads.has(code.payload));
    if (confirmedCode) {
      onConfirm(confirmedCode);
      return;
    }
    for (const { payload } of codes) {
      if (findSlot(codeSet, payload) === otherSlot) {
        rejectPayload(payload);
      } else {
        readPayloads.add(payload);
      }
    }
  }

  return (
    <DarkThemeScope>
      <ScannerViewfinder
        title={t('code.setup.scannerTitle')}
        instruction={t('code.setup.scannerInstruction')}
        errorMessage={visibleMessage}
        exitAction={exitAction}
        onScan={handleScan}
      />
    </DarkThemeScope>
  );
}
