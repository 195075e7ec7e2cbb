import type * as SharingModule from '../../../../src/core/platform/native/sharing';
import {
  type PlatformName,
  PLATFORMS,
  resetNativeRuntime,
} from './resetNativeRuntime';

/** Runs the JavaScript of both libraries on fake native modules. */
function setUpSharing(platform: PlatformName) {
  const open = jest.fn().mockResolvedValue({ success: true, message: 'OK' });
  const print = jest.fn().mockResolvedValue('Wake code');
  const { PermissionsAndroid, Platform } = resetNativeRuntime(platform, {
    RNShare: { open, getConstants: () => ({}), isBase64File: async () => true },
    RNPrint: { print },
  });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const {
    sharing,
  }: typeof SharingModule = require('../../../../src/core/platform/native/sharing');
  return { sharing, open, print };
}

describe.each(PLATFORMS)('sharePng on %s', platform => {
  it.each([true, false])(
    'resolves to the native success flag %s',
    async success => {
      const { sharing, open } = setUpSharing(platform);
      open.mockResolvedValue({ success, message: '' });

      await expect(sharing.sharePng('cG5n', 'card.png')).resolves.toBe(success);
    },
  );

  it('rejects if the native module does', async () => {
    const { sharing, open } = setUpSharing(platform);
    open.mockRejectedValue(new Error('No activity'));

    await expect(sharing.sharePng('cG5n', 'card.png')).rejects.toThrow(
      'No activity',
    );
  });
});

describe('sharePng', () => {
  it('gives iOS a data URI and a file name with its extension', async () => {
    const { sharing, open } = setUpSharing('ios');

    await sharing.sharePng('cG5n', 'card.png');

    expect(open.mock.lastCall).toMatchObject([
      { urls: ['data:image/png;base64,cG5n'], filenames: ['card.png'] },
    ]);
  });

  it('gives Android a data URI and a file name without its extension', async () => {
    const { sharing, open } = setUpSharing('android');

    await sharing.sharePng('cG5n', 'card.png');

    expect(open.mock.lastCall).toMatchObject([
      {
        url: 'data:image/png;base64,cG5n',
        type: 'image/png',
        filename: 'card',
      },
    ]);
  });

  it("writes to Android's internal cache", async () => {
    const { sharing, open } = setUpSharing('android');

    await sharing.sharePng('cG5n', 'card.png');

    expect(open.mock.lastCall).toMatchObject([{ useInternalStorage: true }]);
  });
});

describe('printHtml', () => {
  it('passes the page and the job name', async () => {
    const { sharing, print } = setUpSharing('ios');

    await sharing.printHtml('<p>Code</p>', 'Wake code');

    expect(print).toHaveBeenCalledWith({
      html: '<p>Code</p>',
      jobName: 'Wake code',
    });
  });

  it.each([
    ['Wake code', true],
    [null, false],
    [undefined, false],
  ])('maps the iOS result %p to %s', async (nativeResult, expectedResult) => {
    const { sharing, print } = setUpSharing('ios');
    print.mockResolvedValue(nativeResult);

    await expect(sharing.printHtml('<p>Code</p>', 'Wake code')).resolves.toBe(
      expectedResult,
    );
  });

  it('confirms nothing on Android, where a canceled dialog also returns the job name', async () => {
    const { sharing, print } = setUpSharing('android');
    print.mockResolvedValue('Wake code');

    await expect(sharing.printHtml('<p>Code</p>', 'Wake code')).resolves.toBe(
      false,
    );
  });
});
