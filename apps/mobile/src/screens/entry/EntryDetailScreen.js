import { useQuery } from '@tanstack/react-query';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectEntry } from '../../store/selectors/entries';
import { EntryFacts } from './EntryFacts';
import { EntrySummary } from './EntrySummary';
import { EvidencePanel } from './EvidencePanel';
import { LinkedEntry } from './LinkedEntry';
import { ParentActions } from './ParentActions';

export function EntryDetailScreen({ navigation, route }) {
  const { entryId, month } = route.params;
  const { history } = useServices();
  const entry = useAppStore(state => selectEntry(state, entryId, month));
  // An unsettled entry needs its month too: another device may settle it while it is open.
  const monthQuery = useQuery({
    queryKey: ['entryMonth', month],
    queryFn: () => history.loadMonth(month),
  });

  return (
    <Screen title="Entry">
      {entry ? (
        <>
          <EntrySummary entry={entry} />
          {entry.mediaId && <EvidencePanel entry={entry} />}
          <EntryFacts entry={entry} month={month} />
          <LinkedEntry entry={entry} />
          <ParentActions entry={entry} />
        </>
      ) : (
        <MissingEntry monthQuery={monthQuery} onBack={navigation.goBack} />
      )}
    </Screen>
  );
}

function MissingEntry({ monthQuery, onBack }) {
  if (monthQuery.isPending) return <LoadingState message="Opening the entry…" />;

  return monthQuery.isError ? (
    <EmptyState icon="alert-circle" title="Couldn't open this entry">
      <Button label="Try again" onPress={monthQuery.refetch} />
    </EmptyState>
  ) : (
    <EmptyState icon="trash" title="This entry is gone" message="It was undone or deleted.">
      <Button label="Go back" onPress={onBack} />
    </EmptyState>
  );
}
