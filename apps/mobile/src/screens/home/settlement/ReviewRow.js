import { View } from 'react-native';

import { radii, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { ListCell } from '../../../components/common/ListCell';
import { EntryRow } from '../../../components/EntryRow';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook } from '../../../hooks/useTheme';
import { formatEntryTime } from '../../../utils/dates';
import { formatNumber, sumPoints } from '../../../utils/points';
import { getReviewFlags } from '../../../utils/settlementReview';
import { EntryNote } from '../EntryNote';

function formatDeviceLabels(entries, devices) {
  const labels = entries.map(entry => devices[entry.deviceId]?.label);
  return [...new Set(labels)].join(', ');
}

/**
 * One entry, or identical `entries` (newest first) that `onToggle` expands. `isNested` marks an
 * entry of an expanded group.
 */
export function ReviewRow({
  entries,
  overLimitEntryIds,
  timeFormat,
  isFirst,
  isLast,
  isNested = false,
  isExpanded,
  onToggle,
  onRemove,
}) {
  const styles = useStyles();
  const { isNarrow, hasLargeText } = useLayout();
  const devices = useAppStore(state => state.data.devices);
  const [entry] = entries;
  const isGroup = entries.length > 1;
  const flags = getReviewFlags(entries, overLimitEntryIds);
  const deviceLabels = formatDeviceLabels(entries, devices);

  const groupProps = isGroup && {
    entry: { ...entry, points: sumPoints(entries) },
    title: `${entry.titleSnapshot} ×${formatNumber(entries.length)}`,
    subtitle: deviceLabels,
    'aria-expanded': isExpanded,
    onPress: onToggle,
  };

  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
      <ListCell isFirst={isFirst} isLast={isLast}>
        <EntryRow
          entry={entry}
          subtitle={`${formatEntryTime(entry, timeFormat)} · ${deviceLabels}`}
          aria-valuetext={[...flags, entry.note].filter(Boolean).join(', ')}
          accessory={
            <IconButton
              icon={isGroup ? 'remove-circle-outline' : 'trash-outline'}
              label={`${isGroup ? 'Remove one' : 'Remove'} ${entry.titleSnapshot}`}
              size={20}
              color="textMuted"
              onPress={() => onRemove(entry)}
            />
          }
          {...groupProps}
          {...(isNested && { leading: <NestingMark /> })}
          {...((isNarrow || hasLargeText) && { leading: null })}
        >
          <EntryNote entry={entry} />
          <ReviewFlags flags={flags} />
          {isGroup && <ExpandHint isExpanded={isExpanded} />}
        </EntryRow>
      </ListCell>
    </View>
  );
}

function ReviewFlags({ flags }) {
  const styles = useStyles();

  return flags.map(flag => (
    <View key={flag} style={styles.flag}>
      <AppText variant="caption" weight="medium" color="link">
        {flag}
      </AppText>
    </View>
  ));
}

function ExpandHint({ isExpanded }) {
  const styles = useStyles();

  return (
    <View style={styles.expandHint}>
      <AppText variant="caption" weight="bold" color="link">
        {isExpanded ? 'Hide each' : 'Show each'}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={12} color="link" />
    </View>
  );
}

function NestingMark() {
  const styles = useStyles();
  return <Icon name="return-down-forward" size={18} color="outline" style={styles.nestingMark} />;
}

const useStyles = createStylesHook(colors => ({
  frame: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.divider },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  flag: {
    alignSelf: 'flex-start',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  expandHint: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingTop: spacing.xs },
  nestingMark: { paddingHorizontal: spacing.md },
}));
