import { type ReactElement, useState } from 'react';

import { createHistoryEntries } from '../../../src/core/storage/history';
import { KEY_PREFIXES } from '../../../src/core/storage/keys';
import { writeEntries } from '../../../src/core/storage/writeEntries';
import type { PreviewProps } from '../createPreviewServices';
import { PanelButton } from '../panel/PanelButton';
import { PanelSection } from '../panel/PanelSection';
import { createSampleHistory } from './createSampleHistory';

const HISTORY_OPTIONS = [
  { label: 'Load sample history', dayCount: 60 },
  { label: 'Load ten years', dayCount: 3653 },
  { label: 'Clear history', dayCount: 0 },
];

interface HistoryControlsProps extends PreviewProps {
  onRelaunch: () => void;
}

export function HistoryControls({
  services: { clock, keyValueStore },
  onRelaunch,
}: HistoryControlsProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState('');

  async function replaceHistory(dayCount: number): Promise<void> {
    setErrorMessage('');
    const keys = await keyValueStore.getAllKeys();
    await keyValueStore.removeMany(
      keys.filter(key => key.startsWith(KEY_PREFIXES.sessions)),
    );
    const sessions = createSampleHistory(clock.getNow(), dayCount);
    await writeEntries(
      keyValueStore,
      await createHistoryEntries(keyValueStore, sessions),
    );
    onRelaunch();
  }

  return (
    <PanelSection
      title="History"
      description={`Replaces the history and relaunches the app. ${errorMessage}`}
    >
      {HISTORY_OPTIONS.map(({ label, dayCount }) => (
        <PanelButton
          key={label}
          label={label}
          onClick={() => {
            replaceHistory(dayCount).catch(error =>
              setErrorMessage(String(error)),
            );
          }}
        />
      ))}
    </PanelSection>
  );
}
