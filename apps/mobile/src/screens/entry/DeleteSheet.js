import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { useDeleteEntry } from '../../hooks/useDeleteEntry';
import { useRequireParentMode } from '../../hooks/useRequireParentMode';
import { formatSignedPoints } from '../../utils/points';

export function DeleteSheet({ entry, isVisible, onClose }) {
  const navigation = useNavigation();
  const deleteEntry = useDeleteEntry();
  const requireParentMode = useRequireParentMode();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const points = formatSignedPoints(entry.points);
  const removedItems = entry.mediaId ? `${points} and its evidence` : points;

  function confirmDeletion() {
    setIsConfirmed(true);
    onClose();
  }

  // iOS cannot remove a screen while that screen presents a modal, so the sheet closes first.
  async function deleteIfConfirmed() {
    setIsConfirmed(false);
    if (!isConfirmed || !(await requireParentMode('to delete this entry'))) return;

    navigation.goBack();
    deleteEntry(entry);
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      isDestructive
      icon="trash"
      title={`Delete “${entry.titleSnapshot}”?`}
      message={`This takes ${removedItems} out of Today's Log.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onClose={onClose}
      onHidden={deleteIfConfirmed}
    />
  );
}
