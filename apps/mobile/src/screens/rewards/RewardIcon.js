import { StyleSheet, View } from 'react-native';

import { ItemIcon } from '../../components/ItemIcon';
import { useLayout } from '../../hooks/useLayout';

const DIMMED_PALETTE = { color: 'textMuted', tint: 'divider' };

/** The icon of a reward's row or request. It is smaller where the title needs the width. */
export function RewardIcon({ reward, isDimmed = false }) {
  const size = useLayout().isNarrow ? 44 : 56;
  if (!isDimmed) return <ItemIcon icon={reward.icon} kind="redemption" size={size} />;

  return (
    <View style={styles.dimmed}>
      <ItemIcon icon={reward.icon} size={size} palette={DIMMED_PALETTE} />
    </View>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
});
