import {
  createJumpSamples,
  createRestSamples,
  createShakeSamples,
} from '../../dev/motion/syntheticMotion';
import { type RenderedApp, runAndSettle } from './renderApp';

/** Feeds jumps that count at every difficulty to the real detector. */
export function performJumps({ device }: RenderedApp, jumpCount: number) {
  return runAndSettle(() => {
    for (let index = 0; index < jumpCount; index += 1) {
      device.accelerometer.emitSamples(createJumpSamples());
    }
  });
}

export function shakePhone({ device }: RenderedApp) {
  return runAndSettle(() =>
    device.accelerometer.emitSamples(createShakeSamples()),
  );
}

export function holdPhoneStill({ device }: RenderedApp) {
  return runAndSettle(() =>
    device.accelerometer.emitSamples(createRestSamples()),
  );
}

/** Goes from the Ringing screen to the end of a jump task. */
export async function completeJumpTask(app: RenderedApp, jumpGoal = 10) {
  await app.press('Start');
  await performJumps(app, jumpGoal);
}
