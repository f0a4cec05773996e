import { View } from 'react-native';

import { radii } from '../../../../styles';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { ListCell } from '../../../components/common/ListCell';
import { EntryRow } from '../../../components/EntryRow';
import { ItemIcon } from '../../../components/ItemIcon';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook } from '../../../hooks/useTheme';
import { formatEntryTime } from '../../../utils/dates';
import { formatNumber, sumPoints } from '../../../utils/points';
import { getReviewFlags } from '../../../utils/settlementReview';
import { EntryNote } from '../EntryNote';
import { ReviewRowMarks } from './ReviewRowMarks';

const ICON_SIZE = 42;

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
  // On one line, the subtitle would wrap inside the device label.
  const separator = hasLargeText || (isNarrow && isNested) ? '\n' : ' · ';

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
          subtitle={[formatEntryTime(entry, timeFormat), deviceLabels].join(separator)}
          aria-valuetext={[...flags, entry.note].filter(Boolean).join(', ')}
          leading={<RowIcon entry={entry} isNested={isNested} />}
          accessory={
            <IconButton
              icon={isGroup ? 'remove-circle-outline' : 'trash-outline'}
              label={`${isGroup ? 'Remove one' : 'Remove'} ${entry.titleSnapshot}`}
              size={hasLargeText ? 26 : 20}
              color="textMuted"
              onPress={event => onRemove(entry, event)}
            />
          }
          {...groupProps}
        >
          <EntryNote entry={entry} />
          <ReviewRowMarks flags={flags} isExpandable={isGroup} isExpanded={isExpanded} />
        </EntryRow>
      </ListCell>
    </View>
  );
}

function RowIcon({ entry, isNested }) {
  const styles = useStyles();
  const { isNarrow, hasLargeText } = useLayout();
  const hasIconColumn = !isNarrow && !hasLargeText;

  if (isNested) {
    return (
      <View style={hasIconColumn && styles.iconColumn}>
        <Icon name="return-down-forward" size={18} color="outline" />
      </View>
    );
  }
  return hasIconColumn && <ItemIcon icon={entry.iconSnapshot} kind={entry.kind} size={ICON_SIZE} />;
}

const useStyles = createStylesHook(colors => ({
  iconColumn: { width: ICON_SIZE, alignItems: 'center' },
  frame: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.divider },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
