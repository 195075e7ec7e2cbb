import { atom } from 'jotai';

/** Generated QR payloads that were neither saved nor printed. An atom, so that it survives a ringing alarm. */
export const unexportedPayloadsAtom = atom<string[]>([]);
