import { StyleSheet, View } from 'react-native';

import { FileTypeIcon } from '@/components/files/file-type-icon';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';
import { formatFileSize } from '@/utils/files';
import { joinDetails } from '@/utils/text';

export function FileSummary({ file, note, leading = <FileTypeIcon file={file} size={36} /> }) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <Text ellipsizeMode="middle" numberOfLines={1} variant="label">
          {file.name}
        </Text>
        <Text variant="secondary">{joinDetails(formatFileSize(file.sizeBytes), note)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
