import { add } from 'date-fns/add';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';

import { planSchedule } from '../../../src/core/schedule/planSchedule';
import { loadState } from '../../../src/core/storage/loadState';
import type { PreviewProps } from '../createPreviewServices';
import { PanelButton } from '../panel/PanelButton';
import { PanelSection } from '../panel/PanelSection';
import { useClockTime } from './useClockTime';

const CLOCK_STEPS = [
  { label: '+30 s', duration: { seconds: 30 } },
  { label: '+1 min', duration: { minutes: 1 } },
  { label: '+1 h', duration: { hours: 1 } },
  { label: '+1 day', duration: { days: 1 } },
  { label: '−1 h', duration: { hours: -1 } },
];

export function ClockControls({ services }: PreviewProps): ReactElement {
  const { alarmScheduler, clock, keyValueStore } = services;
  const now = useClockTime(clock);
  const [message, setMessage] = useState('');

  async function moveToNextAlarm(): Promise<void> {
    const { state } = await loadState(keyValueStore);
    const { triggers } = planSchedule(
      { ...state, openSessions: [] },
      now,
      alarmScheduler.maxPendingCount,
    );
    const nextTrigger = triggers.find(({ kind }) => kind === 'alarm');
    setMessage(nextTrigger ? '' : 'No alarm is switched on.');
    if (nextTrigger) {
      clock.moveTo(new Date(nextTrigger.timestampMs));
    }
  }

  return (
    <PanelSection
      title="Clock"
      description={`${format(now, 'EEEE, MMMM d, HH:mm:ss')}. ${message}`}
    >
      <PanelButton
        label="Ring next alarm"
        onClick={() => {
          moveToNextAlarm().catch(error => setMessage(String(error)));
        }}
      />
      <PanelButton
        label="Reset clock"
        onClick={() => clock.moveTo(new Date())}
      />
      {CLOCK_STEPS.map(({ label, duration }) => (
        <PanelButton
          key={label}
          label={label}
          onClick={() => clock.moveTo(add(clock.getNow(), duration))}
        />
      ))}
    </PanelSection>
  );
}
