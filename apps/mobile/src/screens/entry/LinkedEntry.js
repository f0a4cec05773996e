import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { ErrorMessage } from '../../components/common/ErrorMessage';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { ItemIcon } from '../../components/ItemIcon';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { findSettledEntry } from '../../services/findSettledEntry';
import { getCorrectionWording } from '../../utils/correctionWording';
import { formatRelativeDay, getEntryDay, getEntryMonth } from '../../utils/dates';
import { formatSignedPoints } from '../../utils/points';

/** Links a correction to its original, and a corrected entry to its correction. */
export function LinkedEntry({ entry }) {
  const services = useServices();
  const correctionId = useAppStore(state => state.data.correctionIds[entry.id]);
  const linkedEntryId = entry.correctedEntryId ?? correctionId;
  const { data: linkedEntry, error } = useQuery({
    queryKey: ['settledEntry', linkedEntryId],
    // A mistake is usually corrected within days.
    queryFn: () => findSettledEntry(services, linkedEntryId, getEntryMonth(entry)),
    enabled: Boolean(linkedEntryId),
  });

  if (!linkedEntry) return <ErrorMessage error={error} />;
  if (entry.correctedEntryId) {
    return (
      <EntryLink heading="Original entry" title={linkedEntry.titleSnapshot} entry={linkedEntry} />
    );
  }
  const heading = getCorrectionWording(entry).outcome;
  return <EntryLink heading={heading} title={linkedEntry.note} entry={linkedEntry} />;
}

function EntryLink({ heading, title, entry }) {
  const navigation = useNavigation();
  const { hasLargeText } = useLayout();
  const day = formatRelativeDay(getEntryDay(entry), useToday());
  const points = formatSignedPoints(entry.points);

  // `replace` keeps the two entries from stacking up as the user goes back and forth.
  function openEntry() {
    navigation.replace('EntryDetail', { entryId: entry.id, month: getEntryMonth(entry) });
  }

  return (
    <ListGroup title={heading}>
      <ListRow
        aria-label={`${title}, ${points}, ${day}`}
        leading={
          !hasLargeText && <ItemIcon icon={entry.iconSnapshot} kind={entry.kind} size={36} />
        }
        title={title}
        subtitle={`${points} · ${day}`}
        onPress={openEntry}
      />
    </ListGroup>
  );
}
