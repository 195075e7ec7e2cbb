// Replaces react-native-nitro-modules, so that the camera, image and model
// libraries run their real JavaScript over fake native objects.
import type { Tensor } from 'react-native-fast-tflite';
import type {
  CameraDevice,
  ObjectOutputOptions,
  ScannedCode,
} from 'react-native-vision-camera';
import type { BarcodeScannerOutputOptions } from 'react-native-vision-camera-barcode-scanner';

import { Emitter } from '../../../../fakes/Emitter';
import { FakeNativeImage } from './FakeNativeImage';

function createListenerMethod<Event>(emitter: Emitter<Event>) {
  return (listener: (event: Event) => void) => ({
    remove: emitter.subscribe(listener),
  });
}

function createNativeState() {
  const starts = new Emitter();
  const stops = new Emitter();
  const errors = new Emitter<Error>();
  const images: FakeNativeImage[] = [];
  const controller = { setTorchMode: jest.fn(async (_mode: string) => {}) };
  const photo = {
    dispose: jest.fn(),
    toImageAsync: jest.fn(async () => new FakeNativeImage(768, 1024, images)),
  };
  const outputValues = new Float32Array(256);
  return {
    errors,
    images,
    controller,
    photo,
    getDefaultCamera: jest.fn(
      (_position: string): Partial<CameraDevice> | undefined => ({
        hasTorch: true,
      }),
    ),
    session: {
      configure: jest.fn(async () => [controller]),
      start: async () => starts.emit(),
      stop: async () => stops.emit(),
      addOnStartedListener: createListenerMethod(starts),
      addOnStoppedListener: createListenerMethod(stops),
      addOnErrorListener: createListenerMethod(errors),
    },
    photoOutput: {
      outputOrientation: 'down',
      capturePhoto: jest.fn(async () => photo),
    },
    setOnObjectsScannedCallback: jest.fn(
      (_callback: (objects: Partial<ScannedCode>[]) => void) => {},
    ),
    createBarcodeScannerOutput: jest.fn(
      (_options: BarcodeScannerOutputOptions) => ({}),
    ),
    loadFromFileAsync: jest.fn(
      async (_path: string) => new FakeNativeImage(768, 1024, images),
    ),
    loadAsset: jest.fn(async () => new ArrayBuffer(8)),
    model: {
      inputs: [
        { name: 'image', dataType: 'float32', shape: [1, 224, 224, 3] },
      ] as Tensor[],
      outputs: [
        { name: 'embedding', dataType: 'float32', shape: [1, 256] },
      ] as Tensor[],
      /** Returns the first input values, in one reused buffer like the native model. */
      async run([input]: ArrayBuffer[]) {
        outputValues.set(new Float32Array(input, 0, outputValues.length));
        return [outputValues.buffer];
      },
    },
  };
}

export const native = createNativeState();

beforeEach(() => {
  Object.assign(native, createNativeState());
});

const HYBRID_OBJECTS: Record<string, object> = {
  CameraFactory: {
    createDeviceFactory: async () => ({
      cameraDevices: [],
      addOnCameraDevicesChangedListener: () => {},
      getDefaultCamera: (position: string) => native.getDefaultCamera(position),
    }),
    createCameraSession: async () => native.session,
    createOrientationManager: (source: string) => ({
      currentOrientation: source === 'interface' ? 'up' : 'left',
      startOrientationUpdates: () => {},
      stopOrientationUpdates: () => {},
    }),
    createPreviewOutput: () => ({}),
    createPhotoOutput: () => native.photoOutput,
    createObjectOutput: (_options: ObjectOutputOptions) => ({
      setOnObjectsScannedCallback: native.setOnObjectsScannedCallback,
    }),
  },
  BarcodeScannerFactory: {
    createBarcodeScannerOutput: (options: BarcodeScannerOutputOptions) =>
      native.createBarcodeScannerOutput(options),
  },
  ImageFactory: {
    loadFromFileAsync: (path: string) => native.loadFromFileAsync(path),
  },
  ImageUtils: { thumbHashToBase64String() {}, thumbhashFromBase64String() {} },
  AssetLoader: { loadAsset: () => native.loadAsset() },
  TfliteModule: { createModel: () => native.model },
};

export const NitroModules = {
  createHybridObject: jest.fn((name: string) => HYBRID_OBJECTS[name] ?? {}),
};

export const getHostComponent = (name: string) => name;

export const callback = (listener: unknown) => ({ f: listener });
