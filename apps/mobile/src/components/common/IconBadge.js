import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

/** A tinted rounded square around the icon `name`, or around `children`. */
export function IconBadge({ name, size = 36, color = 'link', tint = 'primaryTint', children }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.3) };

  return (
    <View style={[styles.badge, shape, { backgroundColor: colors[tint] }]}>
      {children ?? <Icon name={name} size={Math.round(size * 0.52)} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
