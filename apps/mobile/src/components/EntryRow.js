import { StyleSheet, Text, View } from 'react-native';

import { spacing } from '../../styles';
import { useLayout } from '../hooks/useLayout';
import { formatSignedPoints } from '../utils/points';
import { ListRow } from './common/ListRow';
import { EvidenceThumbnail } from './EvidenceThumbnail';
import { ItemIcon } from './ItemIcon';
import { PointsText } from './PointsText';

/** A `ListRow` for an entry. `isCorrected` strikes its title through. */
export function EntryRow({
  entry,
  title = entry.titleSnapshot,
  subtitle,
  accessory,
  isCorrected = false,
  ...props
}) {
  const { isNarrow, hasLargeText } = useLayout();
  // A column for the points would leave the title only a few letters a line.
  const hasInlinePoints = hasLargeText && (isNarrow || Boolean(accessory));
  const labelParts = [
    title,
    formatSignedPoints(entry.points),
    subtitle,
    entry.mediaId && 'with evidence',
  ];

  const points = (
    <PointsText
      points={entry.points}
      kind={entry.kind}
      variant={hasInlinePoints ? 'body' : 'titleSmall'}
    />
  );
  const titleText = isCorrected ? <Text style={styles.corrected}>{title}</Text> : title;
  const titleWithPoints = (
    <>
      {titleText} {points}
    </>
  );
  const thumbnail = Boolean(entry.mediaId) && <EvidenceThumbnail entry={entry} />;
  const thumbnailWithPoints = (
    <View style={hasLargeText ? styles.stackedTrailing : styles.trailing}>
      {thumbnail}
      <View style={styles.pointsColumn}>{points}</View>
    </View>
  );

  return (
    <ListRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      title={hasInlinePoints ? titleWithPoints : titleText}
      subtitle={subtitle}
      leading={!hasLargeText && <ItemIcon icon={entry.iconSnapshot} kind={entry.kind} />}
      trailing={hasInlinePoints ? thumbnail : thumbnailWithPoints}
      accessory={accessory}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedTrailing: { alignItems: 'flex-end', gap: spacing.xs },
  // Lines up the thumbnails of rows with one and two digits.
  pointsColumn: { minWidth: 32, alignItems: 'flex-end' },
  corrected: { textDecorationLine: 'line-through' },
});
