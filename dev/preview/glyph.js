import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

export function Glyph({ name, size = 24 }) {
  return <MaterialDesignIcons aria-hidden color="currentColor" name={name} size={size} />;
}
