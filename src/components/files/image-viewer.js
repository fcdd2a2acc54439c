import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import { changeTransform, INITIAL_TRANSFORM, MAX_SCALE, MIN_SCALE } from '@/components/files/zoom-transform';
import { IconButton } from '@/components/icon-button';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';

const ZOOM_STEP = 2;

/** Zooms by pinch and double tap, and by buttons for people who cannot use those gestures. */
export function ImageViewer({ dataUrl, name, onError }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [{ scale, x, y }, setTransform] = useState(INITIAL_TRANSFORM);
  const applyChange = (change) => setTransform((transform) => changeTransform(transform, change, viewport));
  const gesture = useSimultaneousGestures(
    usePinchGesture({ onUpdate: ({ scaleChange }) => applyChange({ scaleFactor: scaleChange }) }),
    usePanGesture({ onUpdate: ({ changeX, changeY }) => applyChange({ deltaX: changeX, deltaY: changeY }) }),
    useTapGesture({
      numberOfTaps: 2,
      onActivate: () => applyChange({ scaleFactor: scale > MIN_SCALE ? 0 : ZOOM_STEP }),
    }),
  );
  // A stable element keeps the data URL out of the props that each gesture frame compares.
  const image = useMemo(
    () => (
      <Image
        accessible
        alt={name}
        resizeMode="contain"
        source={{ uri: dataUrl }}
        style={styles.fill}
        onError={onError}
      />
    ),
    [dataUrl, name, onError, styles],
  );

  return (
    <View style={styles.viewport} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <View style={[styles.fill, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}>{image}</View>
        </View>
      </GestureDetector>
      <View style={[styles.controls, { bottom: bottomInset + SPACING.lg }]}>
        <IconButton
          color="text"
          icon="magnify-minus-outline"
          isDisabled={scale === MIN_SCALE}
          label={t('files.zoomOut')}
          onPress={() => applyChange({ scaleFactor: 1 / ZOOM_STEP })}
        />
        <IconButton
          color="text"
          icon="magnify-plus-outline"
          isDisabled={scale === MAX_SCALE}
          label={t('files.zoomIn')}
          onPress={() => applyChange({ scaleFactor: ZOOM_STEP })}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  controls: {
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    position: 'absolute',
  },
}));
