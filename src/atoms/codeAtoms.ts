import { atom } from 'jotai';

/** Generated QR payloads with no confirmed save or print. An atom, so that it survives a ringing alarm. */
export const unexportedPayloadsAtom = atom<string[]>([]);
