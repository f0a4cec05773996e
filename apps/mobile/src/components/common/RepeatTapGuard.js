import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { REPEAT_TAP_WINDOW_MS } from '../../config/gestures';

/**
 * Absorbs taps just after it mounts. Controls that appear under the finger would otherwise receive
 * the second half of a double tap.
 */
export function RepeatTapGuard({ style, children }) {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), REPEAT_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View style={[style, isActive && styles.inert]}>{children}</View>;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'box-only' },
});
