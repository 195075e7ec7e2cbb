import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ComponentAction } from '../../../components/ComponentAction';
import type { PhotoCameraHandle } from '../../../core/platform/Camera';
import {
  type ReferenceRejection,
  useReferenceStorage,
} from '../hooks/useReferenceStorage';
import { PhotoViewfinder } from './PhotoViewfinder';

interface ReferenceCameraProps {
  draftId: string;
  exitAction: ComponentAction;
  onStored: () => void;
}

export function ReferenceCamera({
  draftId,
  exitAction,
  onStored,
}: ReferenceCameraProps): ReactElement {
  const { t } = useTranslation();
  const storeReference = useReferenceStorage(draftId);
  const [rejection, setRejection] = useState<ReferenceRejection | null>(null);

  async function captureReference(camera: PhotoCameraHandle): Promise<void> {
    const newRejection = await storeReference(await camera.capturePhoto());
    setRejection(newRejection);
    if (newRejection === null) {
      onStored();
    }
  }

  return (
    <PhotoViewfinder
      caption={t('photo.setup.promptCaption')}
      prompt={t('photo.setup.prompt')}
      feedback={{ feedbackKey: rejection ?? 'referenceIdle' }}
      busyFeedback={{ feedbackKey: 'capturing' }}
      exitAction={exitAction}
      onCapture={captureReference}
    />
  );
}
