import { deviceStatusAtom } from '../../src/atoms/deviceStatusAtoms';
import { startEngine } from '../support/startEngine';

it('reads the permissions again at foreground', async () => {
  const engine = await startEngine();
  engine.device.permissions.statuses.notifications = 'denied';

  await engine.foregroundApp();

  expect(engine.store.get(deviceStatusAtom).permissions.notifications).toBe(
    'denied',
  );
});

it('reads the camera permission when the system alarm status is unreadable', async () => {
  const { store } = await startEngine({
    configureDevice: ({ systemAlarm }) =>
      jest
        .spyOn(systemAlarm, 'getStatus')
        .mockRejectedValue(new Error('E_SYSTEM_ALARM')),
  });

  expect(store.get(deviceStatusAtom).permissions.camera).toBe('granted');
});
