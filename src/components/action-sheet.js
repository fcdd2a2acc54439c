import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';

/** A menu. `actions` is a list of `{ icon, label, description?, isDestructive?, onPress }`; a choice closes the sheet. */
export function ActionSheet({ title, actions, onDismiss }) {
  return (
    <Sheet contentStyle={styles.content} title={title} onDismiss={onDismiss}>
      {actions.map(({ icon, label, description, isDestructive, onPress }) => (
        <ListRow
          key={label}
          icon={icon}
          subtitle={description}
          title={label}
          titleColor={isDestructive ? 'danger' : undefined}
          onPress={() => {
            onDismiss();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingBottom: 0, paddingHorizontal: 0 },
});
