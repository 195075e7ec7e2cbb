import { loadAccountServices } from './loadAccountServices';

const SERVICE = 'com.jumpwake.alarm.account';

function setUpKeychain() {
  const { createAccountServices, RNKeychainManager } =
    loadAccountServices('ios');
  return {
    keychain: createAccountServices().keychain,
    nativeModule: RNKeychainManager,
  };
}

it('reads the stored password', async () => {
  const { keychain, nativeModule } = setUpKeychain();
  nativeModule.getGenericPasswordForOptions.mockImplementation(
    async ({ service }) => service === SERVICE && { password: 'secret' },
  );

  expect(await keychain.readSecret()).toBe('secret');
});

it('reads null when there is no entry', async () => {
  const { keychain, nativeModule } = setUpKeychain();
  nativeModule.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await keychain.readSecret()).toBeNull();
});

it('writes an entry that stays on this device and needs no prompt', async () => {
  const { keychain, nativeModule } = setUpKeychain();
  nativeModule.setGenericPasswordForOptions.mockResolvedValue({
    service: SERVICE,
  });

  await keychain.writeSecret('secret');

  expect(nativeModule.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: SERVICE,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'credentials',
    'secret',
  );
});

it('rejects when the library reports a failed write', async () => {
  const { keychain, nativeModule } = setUpKeychain();
  nativeModule.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(keychain.writeSecret('secret')).rejects.toThrow(
    'returned false',
  );
});

it('removes the entry', async () => {
  const { keychain, nativeModule } = setUpKeychain();

  await keychain.removeSecret();

  expect(nativeModule.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: SERVICE,
  });
});
