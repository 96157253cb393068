import { useWindowDimensions } from 'react-native';

const LARGE_FROM = 1.3;

/** Whether the member has turned text up far enough for a layout to make room. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FROM;
}

const ROOMY_WIDTH = 375;

/** Whether the screen is wide enough, for the size of its text, to take a layout's extras. */
export function useRoomy(): boolean {
  const largeText = useLargeText();

  return useWindowDimensions().width >= ROOMY_WIDTH && !largeText;
}
