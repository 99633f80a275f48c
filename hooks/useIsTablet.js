import { useWindowDimensions } from 'react-native';
import { TABLET_MIN_SIDE } from '../constants/layout.js';

export function useIsTablet() {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TABLET_MIN_SIDE;
}

export function useIsPortraitTablet() {
  const { width, height } = useWindowDimensions();
  return useIsTablet() && height > width;
}

export function useIsLandscapeTablet() {
  const { width, height } = useWindowDimensions();
  return useIsTablet() && width >= height;
}

export function useIsLandscapePhone() {
  const { width, height } = useWindowDimensions();
  return !useIsTablet() && width > height;
}
