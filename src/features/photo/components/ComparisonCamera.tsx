import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ComponentAction } from '../../../components/ComponentAction';
import { PillButton } from '../../../components/PillButton';
import type { RawPixels } from '../../../core/photo/pixels';
import type { PhotoCameraHandle } from '../../../core/platform/Camera';
import { useServices } from '../../../hooks/useServices';
import type { PhotoRef } from '../../../models/PhotoRef';
import { compareWithReference } from '../services/compareWithReference';
import {
  type ComparisonResult,
  getFeedbackKey,
} from '../services/comparisonResult';
import { CaptureFeedback } from './CaptureFeedback';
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
  const { t } = useTranslation();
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
    setResult(null);
    const newResult = await comparePixels(await camera.capturePixels());
    setResult(newResult);
    onResult(newResult);
  }

  return (
    <PhotoViewfinder
      {...promptProps}
      busyLabel={t('photo.comparing')}
      onCapture={captureAndCompare}
    >
      <CaptureFeedback
        showMeter
        feedbackKey={getFeedbackKey(result)}
        similarity={
          result && 'similarity' in result ? result.similarity : undefined
        }
      />
      {extraAction && <PillButton {...extraAction} />}
    </PhotoViewfinder>
  );
}
