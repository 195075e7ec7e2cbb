import { getDefaultStore } from 'jotai';
import { atomWithStorage } from 'jotai/utils';

import { PREVIEW_KEYS } from '../storageKeys';

export type Fault = 'storageRead' | 'storageWrite' | 'scheduling' | 'rendering';

export const faultsAtom = atomWithStorage<Partial<Record<Fault, boolean>>>(
  PREVIEW_KEYS.faults,
  {},
  undefined,
  { getOnInit: true },
);

/** Throws while the panel has `fault` enabled. */
export function injectFault(fault: Fault): void {
  if (getDefaultStore().get(faultsAtom)[fault]) {
    throw new Error(`Injected fault: ${fault}`);
  }
}
