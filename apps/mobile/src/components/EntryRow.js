import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { useLayout } from '../hooks/useLayout';
import { formatSignedPoints } from '../utils/points';
import { ListRow } from './common/ListRow';
import { EvidenceThumbnail } from './EvidenceThumbnail';
import { ItemIcon } from './ItemIcon';
import { PointsText } from './PointsText';

export function EntryRow({
  entry,
  title = entry.titleSnapshot,
  subtitle,
  isCorrected = false,
  ...props
}) {
  const { hasLargeText } = useLayout();
  const labelParts = [
    title,
    formatSignedPoints(entry.points),
    subtitle,
    entry.mediaId && 'with evidence',
  ];

  return (
    <ListRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      title={title}
      subtitle={subtitle}
      leading={!hasLargeText && <ItemIcon icon={entry.iconSnapshot} kind={entry.kind} />}
      trailing={
        <View style={hasLargeText ? styles.stackedTrailing : styles.trailing}>
          {entry.mediaId && <EvidenceThumbnail entry={entry} />}
          <PointsText
            points={entry.points}
            kind={entry.kind}
            align="right"
            style={[styles.points, isCorrected && styles.corrected]}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedTrailing: { alignItems: 'flex-end', gap: spacing.xs },
  // Lines up the thumbnails of rows with one and two digits.
  points: { minWidth: 32 },
  corrected: { textDecorationLine: 'line-through' },
});
