import { v4 as createUuid } from 'uuid';

import type { CodeSet } from '../../../models/CodeSet';

const CODE_SLOTS = ['primary', 'backup'] as const;

const EMPTY_BACKUP = {
  backupPayload: null,
  backupFormat: null,
  backupGenerated: false,
};

export type CodeSlot = (typeof CODE_SLOTS)[number];

export interface StoredCode {
  payload: string;
  format: string;
  isGenerated: boolean;
}

/** Upper case selects QR's alphanumeric mode, which needs fewer modules. */
export function generateCode(): StoredCode {
  const payload = `JUMPWAKE-${createUuid().toUpperCase()}`;
  return { payload, format: 'qr', isGenerated: true };
}

export function getCode(
  codeSet: CodeSet | null,
  slot: CodeSlot,
): StoredCode | null {
  if (codeSet === null) {
    return null;
  }
  if (slot === 'primary') {
    return {
      payload: codeSet.primaryPayload,
      format: codeSet.primaryFormat,
      isGenerated: codeSet.generated,
    };
  }
  if (codeSet.backupPayload === null) {
    return null;
  }
  return {
    payload: codeSet.backupPayload,
    format: codeSet.backupFormat ?? 'unknown',
    isGenerated: codeSet.backupGenerated,
  };
}

/** Compares exactly, and ignores the format. */
export function findSlot(
  codeSet: CodeSet | null,
  payload: string,
): CodeSlot | undefined {
  return CODE_SLOTS.find(slot => getCode(codeSet, slot)?.payload === payload);
}

/** The first code of a set is its primary, whatever `slot` is. */
export function setCode(
  codeSet: CodeSet | null,
  slot: CodeSlot,
  { payload, format, isGenerated }: StoredCode,
): CodeSet {
  if (codeSet !== null && slot === 'backup') {
    return {
      ...codeSet,
      backupPayload: payload,
      backupFormat: format,
      backupGenerated: isGenerated,
    };
  }
  return {
    ...(codeSet ?? { id: createUuid(), ...EMPTY_BACKUP }),
    primaryPayload: payload,
    primaryFormat: format,
    generated: isGenerated,
  };
}

export function removeBackup(codeSet: CodeSet): CodeSet {
  return { ...codeSet, ...EMPTY_BACKUP };
}
