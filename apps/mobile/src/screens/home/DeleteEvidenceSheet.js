import { ConfirmSheet } from '../../components/common/ConfirmSheet';

/** A plain entry can be logged again, so only one with a photo or video asks before it goes. */
export function DeleteEvidenceSheet({ isVisible, onConfirm, onClose }) {
  function closeAndConfirm() {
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
      // The button stays on screen while the sheet closes, and must not act twice.
      isLoading={!isVisible}
      onConfirm={closeAndConfirm}
      onClose={onClose}
    />
  );
}
