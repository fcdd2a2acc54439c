import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WINDOW_WIDTH = 360;

/** Whether a row has little room for text, because the phone is small or the text is large. */
export function useIsNarrowWindow(minWideWidth = MIN_WIDE_WINDOW_WIDTH) {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < minWideWidth;
}
