import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, PanResponder, ScrollView, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Overlay } from '@/components/overlay';
import { OverlayHeading } from '@/components/overlay-heading';
import { Text } from '@/components/text';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useIsMotionReduced } from '@/theme/use-is-motion-reduced';

const ENTRY_OFFSET = 320;
const MIN_CLOSING_DRAG_DISTANCE = 80;
const SLIDE_DURATION_MS = 220;

/**
 * A bottom sheet, open while mounted. `header` replaces the visible title. A sheet whose content is a `FlatList` sets
 * `isScrollable` to false.
 */
export function Sheet({ onDismiss, ...panelProps }) {
  const styles = useStyles();

  return (
    <Overlay label={panelProps.title} wrapperStyle={styles.wrapper} onDismiss={onDismiss}>
      <SheetPanel onDismiss={onDismiss} {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({ title, header, footer, isScrollable = true, contentStyle, onDismiss, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const isMotionReduced = useIsMotionReduced();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));

  useEffect(() => slideIntoView(offset), [offset]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(dy, 0)),
        onPanResponderRelease: (_, { dy }) => {
          // `onDismiss` can keep the sheet open.
          slideIntoView(offset);
          if (dy > MIN_CLOSING_DRAG_DISTANCE) {
            onDismiss();
          }
        },
        onPanResponderTerminate: () => slideIntoView(offset),
      }),
    [offset, onDismiss],
  );

  return (
    <Animated.View
      style={[styles.panel, { paddingBottom: Math.max(bottomInset, SPACING.md), transform: [{ translateY: offset }] }]}
    >
      <View style={styles.header} {...panHandlers}>
        <View style={styles.handle} />
        <View style={styles.titleRow}>
          <OverlayHeading style={styles.title}>
            {header ?? (
              <Text numberOfLines={2} role="heading" variant="heading">
                {title}
              </Text>
            )}
          </OverlayHeading>
          <IconButton icon="close" label={t('common.close')} style={styles.closeButton} onPress={onDismiss} />
        </View>
      </View>
      {isScrollable ? (
        <ScrollView contentContainerStyle={[styles.content, contentStyle]} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.shrink, contentStyle]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

function slideIntoView(offset) {
  Animated.timing(offset, {
    toValue: 0,
    duration: SLIDE_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

const useStyles = createStyleHook((colors) => ({
  wrapper: { justifyContent: 'flex-end' },
  panel: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    flexShrink: 1,
  },
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  titleRow: { flexDirection: 'row' },
  title: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.xs },
  closeButton: { marginRight: -SPACING.md },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.controlBorder,
    borderRadius: RADIUS.pill,
    height: 4,
    opacity: 0.5,
    width: 40,
  },
  content: { gap: SPACING.md, paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
  shrink: { flexShrink: 1 },
  footer: {
    borderTopColor: colors.cardBorder,
    borderTopWidth: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
}));
