import { View } from 'react-native';

import { entryKindColors, maxFontScales, radii, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Panel } from '../../components/common/Panel';
import { ItemIcon } from '../../components/ItemIcon';
import { PointsText } from '../../components/PointsText';
import { ENTRY_KIND_NAMES } from '../../config/entryKinds';
import { useAppStore } from '../../hooks/useAppStore';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { getCorrectionWording } from '../../utils/correctionWording';

const STATUSES = {
  today: { label: 'Waiting to be settled', icon: 'time', color: 'link', tint: 'primaryTint' },
  settled: { label: 'Settled', icon: 'checkmark-done', color: 'textMuted', tint: 'surfaceMuted' },
};
const CORRECTED_STATUS = { icon: 'arrow-undo', ...entryKindColors.correction };

export function EntrySummary({ entry }) {
  const styles = useStyles();

  return (
    <Panel style={styles.panel}>
      <View style={styles.heading}>
        <ItemIcon icon={entry.iconSnapshot} kind={entry.kind} size={60} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {entry.titleSnapshot}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {ENTRY_KIND_NAMES[entry.kind]}
          </AppText>
        </View>
      </View>
      <View style={styles.amount}>
        <PointsText points={entry.points} kind={entry.kind} variant="display" weight="black" />
        <StatusPill entry={entry} />
      </View>
      {entry.note && (
        <View accessible style={styles.note}>
          <AppText variant="caption" weight="medium" color="textMuted">
            {entry.kind === 'correction' ? 'Reason' : 'Note'}
          </AppText>
          <AppText>{entry.note}</AppText>
        </View>
      )}
    </Panel>
  );
}

function StatusPill({ entry }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCorrected = useAppStore(state => entry.id in state.data.correctionIds);
  const { label, icon, color, tint } = isCorrected
    ? { ...CORRECTED_STATUS, label: getCorrectionWording(entry).outcome }
    : STATUSES[entry.status];

  return (
    <View style={[styles.pill, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} size={16} color={color} />
      <AppText
        variant="detail"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.pillLabel}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  pillLabel: { flexShrink: 1 },
  note: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.surfaceMuted },
}));
