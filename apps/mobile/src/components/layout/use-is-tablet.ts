import { useWindowDimensions } from 'react-native';

/** Follows the window, not the device, so that a narrow split view gets the phone layout. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 768 && height >= 600;
}
