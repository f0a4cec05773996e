import { useForm } from 'react-hook-form';

import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { useRequireParentMode } from '../../hooks/useRequireParentMode';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { useToast } from '../../hooks/useToast';
import { getCorrectionWording } from '../../utils/correctionWording';
import { formatCount } from '../../utils/points';
import { normalizeText } from '../../utils/text';
import { NoteField } from './NoteField';

function describeConsequence({ points }) {
  const amount = formatCount(Math.abs(points), 'point');
  const change = points > 0 ? `takes ${amount} off the balance` : `puts ${amount} back`;
  return `This ${change} and can't be undone.`;
}

export function CorrectionSheet({ entry, isVisible, onClose }) {
  const { ledger } = useServices();
  const { showToast } = useToast();
  const requireParentMode = useRequireParentMode();
  const { verb, outcome, exampleReason } = getCorrectionWording(entry);
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const correction = useSubmission({
    mutationFn: reason => ledger.correctEntry({ entryId: entry.id, reason: normalizeText(reason) }),
    onSuccess() {
      onClose();
      showToast({ icon: entry.iconSnapshot, message: `${outcome} ${entry.titleSnapshot}` });
    },
  });

  const correctEntry = handleSubmit(async ({ reason }) => {
    if (await requireParentMode('to correct this entry')) await correction.submit(reason);
  });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={`${verb} “${entry.titleSnapshot}”?`}
      message={describeConsequence(entry)}
      confirmLabel={verb}
      isLoading={correction.isPending}
      error={correction.error}
      onConfirm={correctEntry}
      onClose={onClose}
      onHidden={correction.reset}
    >
      <NoteField
        control={control}
        name="reason"
        label="Reason"
        placeholder={`e.g. ${exampleReason}`}
        requiredMessage="Give a short reason."
      />
    </ConfirmSheet>
  );
}
