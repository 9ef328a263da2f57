import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** Whether a small phone or large system text leaves too little width for the largest headings. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
