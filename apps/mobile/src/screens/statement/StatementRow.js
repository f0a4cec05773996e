import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ListCell } from '../../components/common/ListCell';
import { EntryRow } from '../../components/EntryRow';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocaleSettings } from '../../hooks/useLocaleSettings';
import { getCorrectionWording } from '../../utils/correctionWording';
import { formatEntryTime, getEntryMonth } from '../../utils/dates';

const KIND_NOTES = { redemption: 'Redeemed', correction: 'Correction' };
// The no-break space keeps the dot from starting a line.
const SEPARATOR = '\u00a0· ';

export const StatementRow = memo(function StatementRow({ entry, isFirst, isLast }) {
  const navigation = useNavigation();
  const { timeFormat } = useLocaleSettings();
  const isCorrected = useAppStore(state => entry.id in state.data.correctionIds);
  const subtitleParts = [
    formatEntryTime(entry, timeFormat),
    isCorrected ? getCorrectionWording(entry).outcome : KIND_NOTES[entry.kind],
    entry.note && `“${entry.note}”`,
  ];

  function openDetail() {
    navigation.navigate('EntryDetail', { entryId: entry.id, month: getEntryMonth(entry) });
  }

  return (
    <ListCell isFirst={isFirst} isLast={isLast}>
      <EntryRow
        entry={entry}
        subtitle={subtitleParts.filter(Boolean).join(SEPARATOR)}
        isCorrected={isCorrected}
        onPress={openDetail}
      />
    </ListCell>
  );
});
