import { useAtomValue, useSetAtom } from 'jotai';
import { type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { unexportedPayloadsAtom } from '../../../atoms/codeAtoms';
import { draftAtom } from '../../../atoms/draftAtoms';
import { useReportError } from '../../../hooks/useReportError';
import { useServices } from '../../../hooks/useServices';
import type { CodeSlot } from '../services/codeSets';
import { createPrintPage } from '../services/createPrintPage';

const PNG_SIZE = { width: 1024, height: 1024 };

type ExportTarget = 'file' | 'printer';

interface QrExport {
  /** The view that is saved as a PNG. */
  imageRef: RefObject<View | null>;
  pendingTarget: ExportTarget | null;
  exportCode: (target: ExportTarget) => void;
}

export function useQrExport(slot: CodeSlot, payload: string): QrExport {
  const { t } = useTranslation();
  const { sharing, viewCapture } = useServices();
  const reportError = useReportError();
  const alarmLabel = useAtomValue(draftAtom)?.label.trim();
  const setUnexportedPayloads = useSetAtom(unexportedPayloadsAtom);
  const imageRef = useRef<View>(null);
  const [pendingTarget, setPendingTarget] = useState<ExportTarget | null>(null);

  async function saveImage(): Promise<boolean> {
    if (imageRef.current === null) {
      throw new Error('imageRef is not attached to a view');
    }
    const pngBase64 = await viewCapture.capturePng(imageRef.current, PNG_SIZE);
    return sharing.sharePng(pngBase64, `jump-wake-${slot}-code.png`);
  }

  async function printPage(): Promise<boolean> {
    const html = await createPrintPage({
      payload,
      title: alarmLabel || t('common.appName'),
      lines: [t(`code.slots.${slot}.title`), t('code.qr.pageInstruction')],
    });
    return sharing.printHtml(html, t('code.qr.caption'));
  }

  async function runExport(target: ExportTarget): Promise<void> {
    const isExported = await (target === 'file' ? saveImage() : printPage());
    if (isExported) {
      setUnexportedPayloads(payloads =>
        payloads.filter(item => item !== payload),
      );
    }
  }

  function exportCode(target: ExportTarget): void {
    setPendingTarget(target);
    runExport(target)
      .catch(reportError)
      .finally(() => setPendingTarget(null));
  }

  return { imageRef, pendingTarget, exportCode };
}
