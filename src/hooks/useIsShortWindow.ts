import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 660;

/** True on the smallest phones, where a full-screen layout needs tighter spacing. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
