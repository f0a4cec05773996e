import { StyleSheet, View } from 'react-native';

import { childColors, radii } from '../../styles';
import { ItemGlyph } from './ItemIcon';

export function ChildAvatar({ child, size = 40 }) {
  const style = { width: size, height: size, backgroundColor: childColors[child.color] };

  return (
    <View style={[styles.avatar, style]}>
      <ItemGlyph icon={child.icon} size={Math.round(size * 0.6)} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
