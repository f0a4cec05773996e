import { ConfirmSheet } from '../../components/common/ConfirmSheet';

/** A plain entry can be logged again, so only one with evidence needs a confirmation. */
export function DeleteEvidenceSheet({ isVisible, onConfirm, onClose }) {
  function closeAndConfirm() {
    // The button stays on screen while the sheet closes.
    if (!isVisible) return;
    onClose();
    onConfirm();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      isDestructive
      icon="trash"
      title="Delete this entry?"
      message="Its photo or video is deleted too."
      confirmLabel="Delete"
      onConfirm={closeAndConfirm}
      onClose={onClose}
    />
  );
}
