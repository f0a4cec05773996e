import { useRef, useState } from 'react';

import { EntryRow } from '../../../components/EntryRow';
import { useDeleteEntry } from '../../../hooks/useDeleteEntry';
import { DeleteEvidenceSheet } from '../DeleteEvidenceSheet';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** An `EntryRow` that a swipe, or its screen reader action, deletes. */
export function DeletableEntryRow({ entry, onPress, ...rowProps }) {
  const deleteEntry = useDeleteEntry();
  const [isConfirming, setIsConfirming] = useState(false);
  const isSwiping = useRef(false);

  function handleSwipingChange(value) {
    isSwiping.current = value;
  }

  // A swipe is released inside the row, and in a browser it does not cancel the press.
  function handlePress() {
    if (!isSwiping.current) onPress();
  }

  function requestDeletion() {
    if (entry.mediaId) {
      setIsConfirming(true);
    } else {
      deleteEntry(entry);
    }
  }

  return (
    <>
      <SwipeToDelete onDelete={requestDeletion} onSwipingChange={handleSwipingChange}>
        <EntryRow
          entry={entry}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={requestDeletion}
          onPress={handlePress}
          {...rowProps}
        />
      </SwipeToDelete>
      {entry.mediaId && (
        <DeleteEvidenceSheet
          isVisible={isConfirming}
          onConfirm={() => deleteEntry(entry)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
