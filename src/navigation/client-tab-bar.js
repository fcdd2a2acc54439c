import { useState } from 'react';
import { Animated, View } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { createStyleHook } from '@/theme/create-style-hook';

import { TabBar } from './tab-bar';

export function ClientTabBar({ position, ...tabBarProps }) {
  const styles = useStyles();
  const [barWidth, setBarWidth] = useState(0);
  const tabWidth = barWidth / tabBarProps.state.routes.length;
  const translateX = position.interpolate({ inputRange: [0, 1], outputRange: [0, tabWidth] });

  return (
    <>
      <View style={styles.tabBar} onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}>
        <TabBar {...tabBarProps} />
        <Animated.View style={[styles.underline, { transform: [{ translateX }], width: tabWidth }]} />
      </View>
      <OfflineBanner />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  tabBar: { backgroundColor: colors.surface, borderBottomColor: colors.cardBorder, borderBottomWidth: 1 },
  underline: { backgroundColor: colors.primary, bottom: 0, height: 3, left: 0, position: 'absolute' },
}));
