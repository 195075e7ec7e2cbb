import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { CameraViewProps } from '../../../../../src/core/platform/Camera';
import { flushPromises } from '../../../../support/flushPromises';

/** Renders an active camera view and waits for its session. */
export async function renderCameraView<ExtraProps extends object>(
  View: ComponentType<CameraViewProps & NoInfer<ExtraProps>>,
  extraProps: ExtraProps,
) {
  const props = {
    isActive: true,
    isTorchOn: false,
    onStart: jest.fn(),
    onStop: jest.fn(),
    onUnavailable: jest.fn(),
    onError: jest.fn(),
    ...extraProps,
  };
  const { rerender } = render(<View {...props} />);
  await act(flushPromises);

  async function updateProps(changes: Partial<CameraViewProps>) {
    rerender(<View {...props} {...changes} />);
    await act(flushPromises);
  }

  return { props, updateProps };
}
