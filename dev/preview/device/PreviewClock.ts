import { FakeClock } from '../../../test/fakes/FakeClock';
import { PREVIEW_KEYS } from '../storageKeys';

const TICK_INTERVAL_MS = 200;

function getShiftedNow(): Date {
  return new Date(
    Date.now() + Number(localStorage.getItem(PREVIEW_KEYS.clockOffsetMs)),
  );
}

/** Runs at real speed, at an adjustable offset from the computer's clock. */
export class PreviewClock extends FakeClock {
  constructor() {
    super(getShiftedNow());
    setInterval(() => this.setNow(getShiftedNow()), TICK_INTERVAL_MS);
  }

  moveTo(instant: Date): void {
    localStorage.setItem(
      PREVIEW_KEYS.clockOffsetMs,
      String(instant.getTime() - Date.now()),
    );
    this.setNow(getShiftedNow());
  }
}
