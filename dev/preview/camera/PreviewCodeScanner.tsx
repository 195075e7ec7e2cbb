import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type { CodeScannerProps } from '../../../src/core/platform/Camera';
import { decodeFrame } from './barcodes';
import { type FrameSource, readImageData } from './frames';
import { PreviewCameraView } from './PreviewCameraView';

const SCAN_INTERVAL_MS = 300;

export function PreviewCodeScanner({
  onScan,
  ...viewProps
}: CodeScannerProps): ReactElement {
  const { onError } = viewProps;
  const frameSourceRef = useRef<FrameSource>(null);
  const reportCodes = useEffectEvent(onScan);

  useEffect(() => {
    async function scanFrame(): Promise<void> {
      const frameSource = frameSourceRef.current;
      if (frameSource === null) {
        return;
      }
      const codes = await decodeFrame(readImageData(frameSource));
      if (frameSourceRef.current === frameSource) {
        reportCodes(codes);
      }
    }

    const intervalId = setInterval(() => {
      scanFrame().catch(onError);
    }, SCAN_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [onError]);

  return <PreviewCameraView {...viewProps} frameSourceRef={frameSourceRef} />;
}
