import type { RawPixels } from '../../../../../src/core/photo/pixels';
import type * as CameraServicesModule from '../../../../../src/core/platform/native/createCameraServices';
import {
  createEmitterMethods,
  type PlatformName,
  resetNativeRuntime,
} from '../resetNativeRuntime';
import { runUntilTimeout } from '../runUntilTimeout';
import * as fakeNitroModules from './fakeNitroModules';

const { native, NitroModules } = fakeNitroModules;

function setUpServices(platform: PlatformName = 'ios') {
  const fileManager = {
    ...createEmitterMethods(),
    RNFSDocumentDirectoryPath: '/Documents',
    exists: jest.fn(async () => true),
    mkdir: jest.fn(async () => {}),
    readDir: jest.fn(async () => [{ name: 'a.jpg' }, { name: 'b.jpg' }]),
    unlink: jest.fn(async () => {}),
    writeFile: jest.fn(async () => {}),
  };
  const { Image } = resetNativeRuntime(platform, { RNFSManager: fileManager });
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockReturnValue({ uri: 'scene_embedding', width: 0, height: 0, scale: 1 });
  jest.doMock('react-native-nitro-modules', () => fakeNitroModules);
  // Metro loads this package's source. Its CommonJS build has an unresolvable import.
  jest.doMock('react-native-nitro-image', () =>
    require('react-native-nitro-image/src'),
  );
  // Metro resolves an asset to a number, which the library requires. Jest resolves it to an object.
  jest.doMock('../../../../../assets/models/scene_embedding.tflite', () => 1);
  NitroModules.createHybridObject.mockClear();
  const {
    createCameraServices,
  }: typeof CameraServicesModule = require('../../../../../src/core/platform/native/createCameraServices');
  return { ...createCameraServices(), fileManager };
}

function buildPixels(bgra: number[]): RawPixels {
  const data = new Uint8Array(224 * 224 * 4).map((_, index) => bgra[index % 4]);
  return { width: 224, height: 224, pixelFormat: 'BGRA', data };
}

it.each([
  ['ios', 'IosCodeScanner', false],
  ['android', 'AndroidCodeScanner', true],
] as const)(
  'on %s provides %s and evaluates the ML Kit package: %s',
  (platform, scannerName, expected) => {
    const { CodeScanner } = setUpServices(platform);

    const objectNames = NitroModules.createHybridObject.mock.calls.flat();
    expect(CodeScanner.name).toBe(scannerName);
    expect(objectNames.includes('BarcodeScannerFactory')).toBe(expected);
  },
);

describe('featureExtractor', () => {
  const pixels = buildPixels([10, 20, 30, 255]);

  // The library logs each load.
  beforeAll(() => {
    jest.spyOn(console, 'log').mockImplementation();
  });

  it('loads the model once, at the first extraction', async () => {
    const { featureExtractor } = setUpServices();
    expect(native.loadAsset).not.toHaveBeenCalled();

    await Promise.all([
      featureExtractor.extractFeatures(pixels),
      featureExtractor.extractFeatures(pixels),
    ]);

    expect(native.loadAsset).toHaveBeenCalledTimes(1);
  });

  it('loads the model again after a failed load', async () => {
    const { featureExtractor } = setUpServices();
    native.loadAsset.mockRejectedValueOnce(new Error('Out of memory'));

    await expect(featureExtractor.extractFeatures(pixels)).rejects.toThrow(
      'Out of memory',
    );

    expect(await featureExtractor.extractFeatures(pixels)).toHaveLength(256);
  });

  it('gives the model RGB values for BGRA pixels', async () => {
    const featureVector =
      await setUpServices().featureExtractor.extractFeatures(pixels);

    expect(featureVector.slice(0, 3)).toEqual([30, 20, 10]);
  });

  it('returns vectors that a later run cannot overwrite', async () => {
    const { featureExtractor } = setUpServices();

    const featureVectors = await Promise.all([
      featureExtractor.extractFeatures(pixels),
      featureExtractor.extractFeatures(buildPixels([1, 2, 3, 255])),
    ]);

    expect(featureVectors.map(vector => vector[0])).toEqual([30, 3]);
  });

  it.each([
    ['inputs', { shape: [1, 192, 192, 3] }],
    ['inputs', { dataType: 'uint8' }],
    ['outputs', { shape: [1, 1000] }],
  ] as const)(
    'rejects a model whose %s have %j',
    async (tensorList, changes) => {
      const { featureExtractor } = setUpServices();
      Object.assign(native.model[tensorList][0], changes);

      await expect(featureExtractor.extractFeatures(pixels)).rejects.toThrow(
        'float32 values in tensor',
      );
    },
  );
});

describe('photoFiles', () => {
  it('writes base64 data without encoding it again', async () => {
    const { photoFiles, fileManager } = setUpServices();

    await photoFiles.writeFile('a.jpg', '/9j/2Q==');

    expect(fileManager.writeFile).toHaveBeenCalledWith(
      '/Documents/photos/a.jpg',
      '/9j/2Q==',
      { encoding: 'base64' },
    );
  });

  it('excludes the directory from backups', async () => {
    const { photoFiles, fileManager } = setUpServices();

    await photoFiles.writeFile('a.jpg', '/9j/2Q==');

    expect(fileManager.mkdir).toHaveBeenCalledWith('/Documents/photos', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('lists file names', async () => {
    expect(await setUpServices().photoFiles.listFileNames()).toEqual([
      'a.jpg',
      'b.jpg',
    ]);
  });

  it('lists nothing before the directory exists', async () => {
    const { photoFiles, fileManager } = setUpServices();
    fileManager.exists.mockResolvedValue(false);

    expect(await photoFiles.listFileNames()).toEqual([]);
  });

  it('deletes a file', async () => {
    const { photoFiles, fileManager } = setUpServices();

    await photoFiles.deleteFile('a.jpg');

    expect(fileManager.unlink).toHaveBeenCalledWith('/Documents/photos/a.jpg');
  });

  it.each([
    ['writeFile', 'mkdir'],
    ['deleteFile', 'unlink'],
    ['listFileNames', 'exists'],
  ] as const)(
    'rejects %s when %s never settles',
    async (method, nativeMethod) => {
      const { photoFiles, fileManager } = setUpServices();
      fileManager[nativeMethod].mockReturnValue(new Promise<never>(() => {}));

      const result = runUntilTimeout(() =>
        photoFiles[method]('a.jpg', '/9j/2Q=='),
      );

      await expect(result).rejects.toThrow(`${method} timed out`);
    },
  );

  it("reads a file as pixels of the model's size", async () => {
    const { width, height } =
      await setUpServices().photoFiles.readPixels('a.jpg');

    expect(native.loadFromFileAsync).toHaveBeenCalledWith(
      '/Documents/photos/a.jpg',
    );
    expect([width, height]).toEqual([224, 224]);
  });

  it('displays a file through a file URI', () => {
    expect(setUpServices().photoFiles.getDisplayUri('a.jpg')).toBe(
      'file:///Documents/photos/a.jpg',
    );
  });
});
