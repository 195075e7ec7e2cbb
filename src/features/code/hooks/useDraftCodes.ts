import { useAtom, useAtomValue, useSetAtom } from 'jotai';

import { unexportedPayloadsAtom } from '../../../atoms/codeAtoms';
import { draftAtom, updateDraftAtom } from '../../../atoms/draftAtoms';
import type { CodeSet } from '../../../models/CodeSet';
import {
  type CodeSlot,
  findSlot,
  removeBackup,
  setCode,
  type StoredCode,
} from '../services/codeSets';

interface DraftCodes {
  codeSet: CodeSet | null;
  hasUnexportedCode: boolean;
  storeCode: (slot: CodeSlot, code: StoredCode) => void;
  removeBackupCode: () => void;
}

export function useDraftCodes(): DraftCodes {
  const codeSet = useAtomValue(draftAtom)?.codeSet ?? null;
  const updateDraft = useSetAtom(updateDraftAtom);
  const [unexportedPayloads, setUnexportedPayloads] = useAtom(
    unexportedPayloadsAtom,
  );

  return {
    codeSet,
    hasUnexportedCode: unexportedPayloads.some(payload =>
      findSlot(codeSet, payload),
    ),
    storeCode(slot, code) {
      updateDraft({ codeSet: setCode(codeSet, slot, code) });
      if (code.isGenerated) {
        setUnexportedPayloads(payloads => [...payloads, code.payload]);
      }
    },
    removeBackupCode() {
      updateDraft({ codeSet: codeSet && removeBackup(codeSet) });
    },
  };
}
