import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { useColors } from '@/theme/use-colors';

/** Decorative: the enclosing control carries the label. `color` is a key of the palette. */
export function Icon({ name, size = 22, color = 'secondaryText', style }) {
  const colors = useColors();

  return <MaterialDesignIcons aria-hidden color={colors[color]} name={name} size={size} style={style} />;
}
