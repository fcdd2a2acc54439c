import { StyleSheet, View } from 'react-native';

import { TabButton } from './tab-button';

/** The buttons of a tab navigator. Each screen's options give its `title`, `icon` and `badgeCount`. */
export function TabBar({ state, descriptors, navigation }) {
  return (
    <View role="tablist" style={styles.row}>
      {state.routes.map((route, index) => {
        const { title, icon, badgeCount } = descriptors[route.key].options;

        return (
          <TabButton
            key={route.key}
            badgeCount={badgeCount}
            icon={icon}
            isSelected={index === state.index}
            label={title}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
