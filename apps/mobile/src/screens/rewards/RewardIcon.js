import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../components/common/IconBadge';
import { ItemGlyph, ItemIcon } from '../../components/ItemIcon';
import { useLayout } from '../../hooks/useLayout';

/** The icon of a reward's row or request. It is smaller where the title needs the width. */
export function RewardIcon({ reward, isDimmed = false }) {
  const size = useLayout().isNarrow ? 44 : 56;
  if (!isDimmed) return <ItemIcon icon={reward.icon} kind="redemption" size={size} />;

  return (
    <View style={styles.dimmed}>
      <IconBadge size={size} tint="divider">
        <ItemGlyph icon={reward.icon} size={Math.round(size * 0.56)} color="textMuted" />
      </IconBadge>
    </View>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
});
