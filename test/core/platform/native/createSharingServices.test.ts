import type * as ServicesModule from '../../../../src/core/platform/native/createSharingServices';
import { PLATFORMS, resetNativeRuntime } from './resetNativeRuntime';

it.each(PLATFORMS)('provides the phone adapters on %s', platform => {
  resetNativeRuntime(platform, { RNShare: { getConstants: () => ({}) } });
  const {
    createSharingServices,
  }: typeof ServicesModule = require('../../../../src/core/platform/native/createSharingServices');

  expect(createSharingServices()).toEqual({
    ...require('../../../../src/core/platform/native/sharing'),
    ...require('../../../../src/core/platform/native/viewCapture'),
    ...require('../../../../src/core/platform/native/Gradient'),
  });
});
