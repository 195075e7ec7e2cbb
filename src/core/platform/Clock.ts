export type CancelTimer = () => void;

export interface Clock {
  getNow(): Date;
  startTimer(onTimeout: () => void, delayMs: number): CancelTimer;
}
