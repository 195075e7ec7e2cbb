import { useAtom } from 'jotai';
import type { ReactElement } from 'react';

import { PanelSection } from '../panel/PanelSection';
import { PanelToggle } from '../panel/PanelToggle';
import { type Fault, faultsAtom } from './faults';

const FAULT_OPTIONS: { fault: Fault; label: string }[] = [
  { fault: 'scheduling', label: 'Scheduling fails' },
  { fault: 'storageWrite', label: 'Storage is full' },
  { fault: 'storageRead', label: 'Storage is unreadable' },
  { fault: 'rendering', label: 'The alarm editor crashes' },
];

export function FaultControls(): ReactElement {
  const [faults, setFaults] = useAtom(faultsAtom);

  return (
    <PanelSection title="Failures">
      {FAULT_OPTIONS.map(({ fault, label }) => (
        <PanelToggle
          key={fault}
          label={label}
          checked={faults[fault] === true}
          onChange={isEnabled => setFaults({ ...faults, [fault]: isEnabled })}
        />
      ))}
    </PanelSection>
  );
}
