import { StyleSheet, View } from 'react-native';

import { maxFontScales, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { ItemGlyph } from '../../../components/ItemIcon';
import { useLayout } from '../../../hooks/useLayout';
import { describeSavings } from '../../../utils/savings';
import { useChildRewards } from './useChildRewards';

const GLYPH_SIZE = 16;

export function SavingsProgress({ child }) {
  const glyphSize = GLYPH_SIZE * Math.min(useLayout().fontScale, maxFontScales.control);
  const { message, target } = describeSavings(child, useChildRewards(child.id));

  return (
    <View style={styles.progress}>
      {target && (
        <ProgressBar
          label={`Saved for ${target.title}`}
          progress={child.balance / target.cost}
          color="onPrimary"
          trackColor="primaryOverlay"
        />
      )}
      <View style={styles.messageRow}>
        {target && <ItemGlyph icon={target.icon} size={glyphSize} color="onPrimary" />}
        <AppText
          variant="detail"
          weight="medium"
          color="onPrimary"
          numberOfLines={3}
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingTop: spacing.xs },
  messageRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  message: { flex: 1, minWidth: 0 },
});
