import { PixelRatio } from 'react-native';

import { Text } from '@/components/text';
import { keepDetailsUnbroken } from '@/utils/text';

// The number of characters that fit the narrowest text column at the default text size.
const MAX_UNBROKEN_LENGTH = 18;

/** Secondary text for the result of `joinDetails`. It wraps between details instead of inside a short one. */
export function DetailsText({ children }) {
  return (
    <Text variant="secondary">{keepDetailsUnbroken(children, MAX_UNBROKEN_LENGTH / PixelRatio.getFontScale())}</Text>
  );
}
