import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { entryKindColors, radii, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Panel } from '../../components/common/Panel';
import { ItemGlyph } from '../../components/ItemIcon';
import { PointsText } from '../../components/PointsText';
import { ENTRY_KIND_NAMES } from '../../config/entryKinds';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { EntryStatus } from './EntryStatus';

// Separates the fee and correction tints from the screen's background.
const FRAME_WIDTH = 2;

/** The entry, laid out and tinted like its card on Home. */
export function EntrySummary({ entry }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color, tint } = entryKindColors[entry.kind];

  return (
    <Panel style={styles.frame}>
      <LinearGradient
        colors={[colors.surface, colors[tint]]}
        locations={[0, 0.8]}
        style={styles.face}
      >
        <View style={styles.row}>
          <ItemGlyph icon={entry.iconSnapshot} size={44} color={color} />
          <PointsText points={entry.points} kind={entry.kind} variant="display" weight="black" />
        </View>
        <AppText role="heading" variant="title">
          {entry.titleSnapshot}
        </AppText>
        <View style={styles.row}>
          <AppText variant="detail" color="textMuted">
            {ENTRY_KIND_NAMES[entry.kind]}
          </AppText>
          <EntryStatus entry={entry} />
        </View>
        {entry.note && (
          <View accessible style={styles.note}>
            <AppText variant="caption" weight="medium" color="textMuted">
              {entry.kind === 'correction' ? 'Reason' : 'Note'}
            </AppText>
            <AppText>{entry.note}</AppText>
          </View>
        )}
      </LinearGradient>
    </Panel>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { padding: FRAME_WIDTH },
  face: {
    gap: spacing.xs,
    padding: spacing.base - FRAME_WIDTH,
    borderRadius: radii.card - FRAME_WIDTH,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  note: {
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
}));
