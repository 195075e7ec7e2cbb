import isEqual from 'fast-deep-equal';
import { atom } from 'jotai';
import { v4 as createUuid } from 'uuid';

import { createDraft, createDraftFromAlarm } from '../core/alarm/drafts';
import type { AlarmDraft } from '../models/AlarmDraft';
import { storedStateAtom } from './stateAtoms';

/** Lives outside the editor, so it survives a ringing alarm and the setup screens can change it. */
export const draftAtom = atom<AlarmDraft | null>(null);

const initialDraftAtom = atom<AlarmDraft | null>(null);

export const hasDraftChangesAtom = atom(
  get =>
    get(draftAtom) !== null && !isEqual(get(draftAtom), get(initialDraftAtom)),
);

/** Starts a draft of the alarm with `alarmId`, or of a new alarm. */
export const openDraftAtom = atom(
  null,
  (get, set, alarmId: string | null): void => {
    const state = get(storedStateAtom);
    const alarm = state.alarms.find(({ id }) => id === alarmId);
    const draft = alarm
      ? createDraftFromAlarm(alarm, state)
      : createDraft(createUuid());
    set(initialDraftAtom, draft);
    set(draftAtom, draft);
  },
);

export const updateDraftAtom = atom(
  null,
  (_get, set, changes: Partial<AlarmDraft>): void => {
    set(draftAtom, draft => draft && { ...draft, ...changes });
  },
);
