import { useAtom } from 'jotai';
import type { ReactElement } from 'react';

import type { PreviewProps } from '../createPreviewServices';
import { PanelFileInput } from '../panel/PanelFileInput';
import { PanelSection } from '../panel/PanelSection';
import { PanelSelect } from '../panel/PanelSelect';
import { drawSampleCode, type SampleCode } from './barcodes';
import {
  cameraConditionAtom,
  type CameraSource,
  cameraSourceAtom,
  createSceneSource,
} from './cameraSettings';

const SAMPLE_CODES: SampleCode[] = [
  {
    name: 'Coffee jar',
    payload: '4006381333931',
    format: 'EAN13',
    packageColor: '#5B3A29',
  },
  {
    name: 'Toothpaste',
    payload: '036000291452',
    format: 'UPCA',
    packageColor: '#2B8CA8',
  },
  {
    name: 'Cereal box',
    payload: 'https://example.com/cereal',
    format: 'QRCode',
    packageColor: '#D9822B',
  },
];

const SOURCE_OPTIONS = [
  { value: 'armchair', label: 'Armchair' },
  { value: 'armchair-retake', label: 'Armchair, next morning' },
  { value: 'desk', label: 'Desk' },
  { value: 'desk-retake', label: 'Desk, next morning' },
  { value: 'painting', label: 'Painting' },
  { value: 'painting-retake', label: 'Painting, next morning' },
  { value: 'blank-wall', label: 'Blank wall' },
  { value: 'dark-room', label: 'Dark room' },
  ...SAMPLE_CODES.map(({ name }) => ({ value: name, label: `${name} code` })),
  { value: 'webcam', label: 'Webcam' },
];

const UPLOAD_OPTION = { value: 'upload', label: 'Uploaded picture' };

const CONDITION_OPTIONS = [
  { value: 'working', label: 'Working' },
  { value: 'failing', label: 'Failing' },
  { value: 'missing', label: 'Missing' },
] as const;

async function createSource(id: string): Promise<CameraSource> {
  const sampleCode = SAMPLE_CODES.find(({ name }) => name === id);
  if (sampleCode) {
    return { id, imageUrl: await drawSampleCode(sampleCode) };
  }
  return id === 'webcam' ? { id, imageUrl: null } : createSceneSource(id);
}

export function CameraControls({ services }: PreviewProps): ReactElement {
  const [source, setSource] = useAtom(cameraSourceAtom);
  const [condition, setCondition] = useAtom(cameraConditionAtom);
  const isUpload = source.id === UPLOAD_OPTION.value;

  function selectSource(id: string): void {
    createSource(id)
      .then(setSource)
      .catch(error =>
        services.logger.logError(`Failed to create the source ${id}`, error),
      );
  }

  function selectFile(file: File): void {
    setSource({ id: UPLOAD_OPTION.value, imageUrl: URL.createObjectURL(file) });
  }

  return (
    <PanelSection
      title="Camera"
      description="To scan a generated QR code, save it and upload the file."
    >
      <PanelSelect
        label="Camera sees"
        value={source.id}
        options={isUpload ? [...SOURCE_OPTIONS, UPLOAD_OPTION] : SOURCE_OPTIONS}
        onChange={selectSource}
      />
      <PanelFileInput
        label="Upload a picture"
        accept="image/*"
        onSelect={selectFile}
      />
      <PanelSelect
        label="Camera hardware"
        value={condition}
        options={CONDITION_OPTIONS}
        onChange={setCondition}
      />
    </PanelSection>
  );
}
