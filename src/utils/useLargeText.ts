import { useWindowDimensions } from 'react-native';

const LARGE_FROM = 1.3;

/** Whether the member has turned text up far enough for a layout to make room. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FROM;
}
