import { Image, StyleSheet, View } from 'react-native';

import { useFileContent } from '@/api/files';
import { Icon } from '@/components/icon';
import { Spinner } from '@/components/spinner';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS } from '@/theme/tokens';

/** Decorative: the enclosing control names the file. `style` sets the size. */
export function FileThumbnail({ linkId, file, style }) {
  const styles = useStyles();
  const { data: dataUrl, isFetching } = useFileContent(linkId, file.id);
  const placeholder = isFetching ? <Spinner /> : <Icon name="image-off-outline" size={32} />;

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {dataUrl ? (
        <Image resizeMethod="resize" source={{ uri: dataUrl }} style={StyleSheet.absoluteFill} />
      ) : (
        placeholder
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    alignItems: 'center',
    backgroundColor: colors.field,
    borderRadius: RADIUS.control,
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
