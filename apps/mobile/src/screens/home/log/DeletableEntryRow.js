import { useState } from 'react';

import { EntryRow } from '../../../components/EntryRow';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { DeleteEvidenceSheet } from '../DeleteEvidenceSheet';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** An `EntryRow` that a swipe, or its screen reader action, deletes. */
export function DeletableEntryRow({ entry, ...rowProps }) {
  const { entries } = useServices();
  const { showToast, showErrorToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteEntry() {
    showToast({ icon: entry.iconSnapshot, message: `${entry.titleSnapshot} deleted` });
    entries.deleteEntry(entry.id).catch(showErrorToast);
  }

  const requestDeletion = entry.mediaId ? () => setIsConfirming(true) : deleteEntry;

  return (
    <>
      <SwipeToDelete onDelete={requestDeletion}>
        <EntryRow
          entry={entry}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={requestDeletion}
          {...rowProps}
        />
      </SwipeToDelete>
      {entry.mediaId && (
        <DeleteEvidenceSheet
          isVisible={isConfirming}
          onConfirm={deleteEntry}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
