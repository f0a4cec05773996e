import { AppText } from '../../components/common/AppText';

export function EntryNote({ entry }) {
  if (!entry.note) return null;
  return (
    <AppText variant="detail" color="textMuted" numberOfLines={3}>
      “{entry.note}”
    </AppText>
  );
}
