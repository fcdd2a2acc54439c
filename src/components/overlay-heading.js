import { useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';

/** Wraps the title of a sheet or dialog, and moves the screen reader's focus to it when it first appears. */
export function OverlayHeading({ style, children }) {
  const viewRef = useRef(null);
  const hasTakenFocusRef = useRef(false);

  // The native view can receive focus only once it has been laid out.
  function takeFocus() {
    if (!hasTakenFocusRef.current) {
      hasTakenFocusRef.current = true;
      AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
    }
  }

  return (
    <View ref={viewRef} accessible style={style} onLayout={takeFocus}>
      {children}
    </View>
  );
}
