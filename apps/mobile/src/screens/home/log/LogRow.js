import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../styles';
import { Button } from '../../../components/common/Button';
import { ListCell } from '../../../components/common/ListCell';
import { EntryRow } from '../../../components/EntryRow';
import { useAppStore } from '../../../hooks/useAppStore';
import { selectHasSiblings } from '../../../store/selectors/children';
import { getChildName } from '../../../utils/children';
import { formatEntryTime, getEntryMonth } from '../../../utils/dates';
import { parseIconKey } from '../../../utils/icons';
import { EntryNote } from '../EntryNote';
import { preventWrapping } from '../preventWrapping';
import { DeletableEntryRow } from './DeletableEntryRow';
import { SlideInView } from './SlideInView';
import { useCanUndo } from './useCanUndo';

/** The corners depend on the row's position, so they are drawn outside the memoized content. */
export function LogRow({ entry, timeFormat, onUndo, isFirst, isLast }) {
  return (
    <ListCell isFirst={isFirst} isLast={isLast}>
      <LogRowContent entry={entry} timeFormat={timeFormat} onUndo={onUndo} />
    </ListCell>
  );
}

/** Null when the entry can only be the one active child's. */
function selectChildLabel(state, childId) {
  const child = state.data.children[childId];
  if (!child || !(child.archived || selectHasSiblings(state))) return null;
  return parseIconKey(child.icon) ? getChildName(child) : `${child.icon} ${getChildName(child)}`;
}

const LogRowContent = memo(function LogRowContent({ entry, timeFormat, onUndo }) {
  const navigation = useNavigation();
  const isParentMode = useAppStore(state => state.isParentMode);
  const childLabel = useAppStore(state => selectChildLabel(state, entry.childId));
  const canUndo = useCanUndo(entry.id);
  const Row = isParentMode ? DeletableEntryRow : EntryRow;
  const subtitleParts = [childLabel, formatEntryTime(entry, timeFormat)].filter(Boolean);

  function openEntryDetail() {
    navigation.navigate('EntryDetail', { entryId: entry.id, month: getEntryMonth(entry) });
  }

  const undoButton = canUndo && (
    <Button
      label="Undo"
      aria-label={`Undo ${entry.titleSnapshot}`}
      variant="text"
      isCompact
      onPress={() => onUndo(entry.id)}
      style={styles.undoButton}
    />
  );

  // The key stops a recycled row from keeping the animation or the swipe of another entry.
  return (
    <SlideInView key={entry.id} loggedAt={entry.loggedAt}>
      <Row
        entry={entry}
        subtitle={subtitleParts.map(preventWrapping).join(' · ')}
        aria-valuetext={entry.note ?? undefined}
        accessory={undoButton}
        onPress={openEntryDetail}
      >
        <EntryNote entry={entry} />
      </Row>
    </SlideInView>
  );
});

const styles = StyleSheet.create({
  undoButton: { paddingRight: spacing.base },
});
