import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';

/** Splits an HH:mm time. */
export function parseTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

/** HH:mm in the zone of `instant`. */
export function getLocalTime(instant: Date): string {
  return lightFormat(instant, 'HH:mm');
}

/** yyyy-MM-dd in the zone of `instant`. */
export function getLocalDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}
