import { useForm } from 'react-hook-form';

import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { useRequireParentMode } from '../../hooks/useRequireParentMode';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { normalizeText } from '../../utils/text';
import { NoteField } from './NoteField';

export function NoteSheet({ entry, isVisible, onClose }) {
  const { entries } = useServices();
  const requireParentMode = useRequireParentMode();
  const { control, handleSubmit, setFocus } = useForm({ values: { note: entry.note ?? '' } });
  const annotation = useSubmission({
    mutationFn: note => entries.annotateEntry(entry.id, normalizeText(note)),
    onSuccess: onClose,
  });
  const isSettled = entry.status === 'settled';

  const saveNote = handleSubmit(async ({ note }) => {
    if (await requireParentMode('to save the note')) await annotation.submit(note);
  });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={`Note on “${entry.titleSnapshot}”`}
      message={
        isSettled ? "This entry can't be changed now." : 'Everyone in the family can read it.'
      }
      confirmLabel="Save note"
      cancelLabel={isSettled ? 'Close' : 'Cancel'}
      isConfirmDisabled={isSettled}
      isLoading={annotation.isPending}
      error={isSettled ? { code: 'entry_settled' } : annotation.error}
      onConfirm={saveNote}
      onClose={onClose}
      onShown={() => setFocus('note')}
      onHidden={annotation.reset}
    >
      <NoteField control={control} name="note" label="Note" placeholder="What happened?" />
    </ConfirmSheet>
  );
}
