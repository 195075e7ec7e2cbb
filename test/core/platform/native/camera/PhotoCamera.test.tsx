import { createRef } from 'react';

import type { PhotoCameraHandle } from '../../../../../src/core/platform/Camera';
import { PhotoCamera } from '../../../../../src/core/platform/native/camera/PhotoCamera';
import { FakeNativeImage, JPEG_BYTES } from './FakeNativeImage';
import { native } from './fakeNitroModules';
import { renderCameraView } from './renderCameraView';

jest.mock('react-native-nitro-modules', () => require('./fakeNitroModules'));

async function renderPhotoCamera(overrides = {}) {
  const ref = createRef<PhotoCameraHandle>();
  const view = await renderCameraView(PhotoCamera, { ref, ...overrides });
  return { ...view, camera: ref.current! };
}

function setPhotoSize(width: number, height: number) {
  native.photo.toImageAsync.mockImplementation(
    async () => new FakeNativeImage(width, height, native.images),
  );
}

describe('session', () => {
  it.each([true, false])(
    'starts a back camera whose hasTorch is %s',
    async hasTorch => {
      native.getDefaultCamera.mockReturnValue({ hasTorch });

      const { props } = await renderPhotoCamera();

      expect(native.getDefaultCamera.mock.calls).toEqual([['back']]);
      expect(props.onStart.mock.calls).toEqual([[{ hasTorch }]]);
    },
  );

  it('stops when it becomes inactive', async () => {
    const { props, updateProps } = await renderPhotoCamera();
    props.onStop.mockClear();

    await updateProps({ isActive: false });

    expect(props.onStop).toHaveBeenCalledTimes(1);
  });

  it('reports a device without a back camera', async () => {
    native.getDefaultCamera.mockReturnValue(undefined);

    const { props } = await renderPhotoCamera();

    expect(props.onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('reports a configuration error', async () => {
    const error = new Error('Unsupported output');
    native.session.configure.mockRejectedValueOnce(error);

    const { props } = await renderPhotoCamera();

    expect(props.onError).toHaveBeenCalledWith(error);
  });

  it('reports a runtime error', async () => {
    const error = new Error('Media services were reset');
    const { props } = await renderPhotoCamera();

    native.errors.emit(error);

    expect(props.onError).toHaveBeenCalledWith(error);
  });
});

describe('torch', () => {
  it('waits for the session to start', async () => {
    const { updateProps } = await renderPhotoCamera({
      isActive: false,
      isTorchOn: true,
    });
    expect(native.controller.setTorchMode).not.toHaveBeenCalled();

    await updateProps({ isActive: true });

    expect(native.controller.setTorchMode.mock.calls).toEqual([['on']]);
  });

  it('is never set on a camera without one', async () => {
    native.getDefaultCamera.mockReturnValue({ hasTorch: false });

    await renderPhotoCamera({ isTorchOn: true });

    expect(native.controller.setTorchMode).not.toHaveBeenCalled();
  });

  it('logs a failure without failing the camera', async () => {
    const consoleError = jest
      .spyOn(console, 'error')
      .mockImplementationOnce(() => {});
    native.controller.setTorchMode.mockRejectedValue(new Error('Overheated'));

    const { props } = await renderPhotoCamera({ isTorchOn: true });

    expect(consoleError).toHaveBeenCalledTimes(1);
    expect(props.onError).not.toHaveBeenCalled();
  });
});

describe('capture', () => {
  it('follows the orientation of the screen, not of the device', async () => {
    await renderPhotoCamera();

    expect(native.photoOutput.outputOrientation).toBe('up');
  });

  it("returns pixels of the model's size in their native format", async () => {
    const { camera } = await renderPhotoCamera();

    const { data, ...description } = await camera.capturePixels();

    expect(description).toEqual({
      width: 224,
      height: 224,
      pixelFormat: 'BGRA',
    });
    expect(data).toHaveLength(224 * 224 * 4);
  });

  it('at most halves the image in each resizing step', async () => {
    setPhotoSize(1440, 1920);
    const { camera } = await renderPhotoCamera();

    await camera.capturePixels();

    expect(native.images.map(image => image.height)).toEqual([
      1920, 960, 480, 240, 224,
    ]);
  });

  it('returns the JPEG as base64', async () => {
    const { camera } = await renderPhotoCamera();

    const { jpegBase64 } = await camera.capturePhoto();

    expect(jpegBase64).toBe(Buffer.from(JPEG_BYTES).toString('base64'));
  });

  it.each([
    [3024, 4032, { width: 768, height: 1024 }],
    [480, 640, { width: 480, height: 640 }],
  ])('encodes a %ix%i photo at %j', async (width, height, expectedSize) => {
    setPhotoSize(width, height);
    const { camera } = await renderPhotoCamera();

    await camera.capturePhoto();

    expect(native.images.find(image => image.isEncoded)).toMatchObject(
      expectedSize,
    );
  });

  it('disposes the photo and every image', async () => {
    setPhotoSize(3024, 4032);
    const { camera } = await renderPhotoCamera();

    await camera.capturePhoto();

    expect(native.photo.dispose).toHaveBeenCalledTimes(1);
    expect(native.images.filter(image => !image.isDisposed)).toEqual([]);
  });

  it('disposes a photo that cannot be converted', async () => {
    native.photo.toImageAsync.mockRejectedValue(new Error('Out of memory'));
    const { camera } = await renderPhotoCamera();

    await expect(camera.capturePixels()).rejects.toThrow('Out of memory');

    expect(native.photo.dispose).toHaveBeenCalledTimes(1);
  });
});
