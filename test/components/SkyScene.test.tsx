import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { LinearGradient } from 'react-native-svg';

import { skyPresets } from '../../src/components/sky/skyPresets';
import { SkyScene } from '../../src/components/SkyScene';
import { renderWithTheme } from './renderWithTheme';

describe('SkyScene', () => {
  it('gives the sky and sun gradients of each instance distinct IDs', () => {
    renderWithTheme(
      <>
        <SkyScene {...skyPresets.paywall} />
        <SkyScene {...skyPresets.appMark} />
      </>,
    );

    for (const scene of screen.UNSAFE_getAllByType(SkyScene)) {
      fireEvent(scene.findByType(View), 'layout', {
        nativeEvent: { layout: { width: 390, height: 844 } },
      });
    }

    const gradientIds = screen
      .UNSAFE_getAllByType(LinearGradient)
      .map(gradient => gradient.props.id);
    expect(new Set(gradientIds).size).toBe(4);
  });
});
