import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { skyPresets } from './sky/skyPresets';
import { SkyScene } from './SkyScene';

const CORNER_RADIUS_RATIO = 0.28;

interface AppMarkProps {
  size?: number;
}

export function AppMark({ size = 72 }: AppMarkProps): ReactElement {
  return (
    <View
      style={[
        styles.mark,
        { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO },
      ]}
    >
      <SkyScene {...skyPresets.appMark} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { overflow: 'hidden' },
});
