import type { NavigationState } from '@react-navigation/native';
import { atom } from 'jotai';

/** Restores the screen stack after the ringing flow has replaced the navigator. */
export const navigationStateAtom = atom<NavigationState | undefined>(undefined);

/** A tab to open from outside the navigator, such as from Success or a notification. */
export const requestedTabAtom = atom<'Alarms' | 'Progress' | null>(null);
