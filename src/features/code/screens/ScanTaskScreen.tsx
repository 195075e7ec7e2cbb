import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskProps } from '../../../components/task/TaskDescriptor';
import type { ScannedCode } from '../../../core/platform/Camera';
import { ScannerViewfinder } from '../components/ScannerViewfinder';
import { useCodeRejection } from '../hooks/useCodeRejection';
import { findSlot } from '../services/codeSets';

export function ScanTaskScreen({
  task: { codeSet },
  onCount,
  onComplete,
  exitAction,
}: TaskProps<'code'>): ReactElement {
  const { t } = useTranslation();
  // Frames keep arriving between the match and the unmount.
  const isCompleteRef = useRef(false);
  const { visibleMessage, rejectPayload } = useCodeRejection(
    t('code.task.wrongCode'),
    () => onCount('attempts'),
  );

  function handleScan(codes: ScannedCode[]): void {
    if (isCompleteRef.current) {
      return;
    }
    if (codes.some(({ payload }) => findSlot(codeSet, payload))) {
      isCompleteRef.current = true;
      onCount('attempts');
      onComplete();
    } else {
      codes.forEach(({ payload }) => rejectPayload(payload));
    }
  }

  return (
    <ScannerViewfinder
      title={t('code.task.title')}
      instruction={t(
        codeSet.backupPayload === null
          ? 'code.task.instruction'
          : 'code.task.backupWorks',
      )}
      errorMessage={visibleMessage}
      exitAction={exitAction}
      onScan={handleScan}
    />
  );
}
