import { type ReactElement, useState } from 'react';

import type { ComponentAction } from '../../../components/ComponentAction';
import type { RawPixels } from '../../../core/photo/pixels';
import type { PhotoCameraHandle } from '../../../core/platform/Camera';
import { useServices } from '../../../hooks/useServices';
import type { PhotoRef } from '../../../models/PhotoRef';
import { compareWithReference } from '../services/compareWithReference';
import {
  type ComparisonResult,
  getFeedbackKey,
} from '../services/comparisonResult';
import { PhotoViewfinder } from './PhotoViewfinder';
import type { PromptCardProps } from './PromptCard';

interface ComparisonCameraProps extends PromptCardProps {
  photo: PhotoRef;
  onResult: (result: ComparisonResult) => void;
  /** Shown under the feedback. */
  extraAction?: ComponentAction;
}

/** Compares captures with `photo`, and never displays it. */
export function ComparisonCamera({
  photo,
  onResult,
  extraAction,
  ...promptProps
}: ComparisonCameraProps): ReactElement {
  const services = useServices();
  const [result, setResult] = useState<ComparisonResult | null>(null);

  async function comparePixels(pixels: RawPixels): Promise<ComparisonResult> {
    try {
      return await compareWithReference(services, pixels, photo);
    } catch (error) {
      services.logger.logError(
        `Failed to compare with photo ${photo.id}`,
        error,
      );
      return { status: 'comparisonFailed' };
    }
  }

  async function captureAndCompare(camera: PhotoCameraHandle): Promise<void> {
    const newResult = await comparePixels(await camera.capturePixels());
    setResult(newResult);
    onResult(newResult);
  }

  return (
    <PhotoViewfinder
      {...promptProps}
      feedback={{
        feedbackKey: getFeedbackKey(result),
        showMeter: result?.status !== 'comparisonFailed',
        similarity:
          result && 'similarity' in result ? result.similarity : undefined,
      }}
      busyFeedback={{ feedbackKey: 'comparing', showMeter: true }}
      extraAction={extraAction}
      onCapture={captureAndCompare}
    />
  );
}
