import {
  type ReactElement,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { parseRecording } from '../../motion/parseRecording';
import {
  createJumpSamples,
  createShakeSamples,
} from '../../motion/syntheticMotion';
import type { PreviewProps } from '../createPreviewServices';
import { PanelButton } from '../panel/PanelButton';
import { PanelFileInput } from '../panel/PanelFileInput';
import { PanelSection } from '../panel/PanelSection';
import { PanelToggle } from '../panel/PanelToggle';
import { MotionPlayer } from './MotionPlayer';

const FAST_PLAYBACK_RATE = 20;

export function MotionControls({ services }: PreviewProps): ReactElement {
  const [player] = useState(() => new MotionPlayer(services.accelerometer));
  const [isFast, setIsFast] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const motionName = useSyncExternalStore(
    player.subscribe,
    player.getMotionName,
  );

  useEffect(
    () => player.startPlayback(isFast ? FAST_PLAYBACK_RATE : 1),
    [isFast, player],
  );

  function enqueueJumps(jumpCount: number): void {
    for (let index = 0; index < jumpCount; index++) {
      player.enqueueMotion('a jump', createJumpSamples());
    }
  }

  function replayRecording(file: File): void {
    setErrorMessage(null);
    file
      .text()
      .then(csvText => player.enqueueMotion(file.name, parseRecording(csvText)))
      .catch((error: Error) =>
        setErrorMessage(`${file.name}: ${error.message}`),
      );
  }

  return (
    <PanelSection
      title="Motion"
      description={
        motionName ? `Playing ${motionName}.` : 'The phone is at rest.'
      }
    >
      <PanelButton label="Jump" onClick={() => enqueueJumps(1)} />
      <PanelButton label="Jump ×10" onClick={() => enqueueJumps(10)} />
      <PanelButton
        label="Shake"
        onClick={() => player.enqueueMotion('a shake', createShakeSamples())}
      />
      <PanelButton
        label="Stop moving"
        disabled={!motionName}
        onClick={() => player.clearQueue()}
      />
      <PanelFileInput
        label="Replay a recording (CSV)"
        accept=".csv,text/csv"
        onSelect={replayRecording}
      />
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <PanelToggle
        label={`Play motion at ${FAST_PLAYBACK_RATE}× speed`}
        checked={isFast}
        onChange={setIsFast}
      />
    </PanelSection>
  );
}
