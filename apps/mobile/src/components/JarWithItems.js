import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { getItemKind } from '../utils/catalogItems';
import { ItemIcon } from './ItemIcon';
import { Jar } from './Jar';

const ICON_POSITIONS = [
  { top: 12, left: 8, transform: [{ rotate: '-12deg' }] },
  { top: 4, right: 12, transform: [{ rotate: '10deg' }] },
  { bottom: 12, left: 0, transform: [{ rotate: '8deg' }] },
  { bottom: 20, right: 0, transform: [{ rotate: '-8deg' }] },
];

/** An illustration: the jar among the icons of the first four cards or rewards in `items`. */
export function JarWithItems({ items }) {
  return (
    <View aria-hidden style={styles.illustration}>
      <Jar width={120} fillRatio={0.5} />
      {items.slice(0, ICON_POSITIONS.length).map((item, index) => (
        <View key={item.title} style={[styles.icon, ICON_POSITIONS[index]]}>
          <ItemIcon icon={item.icon} kind={getItemKind(item)} size={52} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 264, alignItems: 'center', marginBottom: spacing.sm },
  icon: { position: 'absolute' },
});
