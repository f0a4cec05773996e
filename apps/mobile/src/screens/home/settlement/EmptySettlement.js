import { IconBadge } from '../../../components/common/IconBadge';
import { SheetHeading } from '../../../components/common/SheetHeading';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getErrorMessage } from '../../../utils/errorMessages';

const EXPLANATIONS = {
  already_settled: 'These entries are in the statement now, and were counted once.',
  nothing_to_settle: 'Every entry was removed, so the balance stays the same.',
};

/** Shown when the reviewed entries have left the log. `code` is a key of EXPLANATIONS. */
export function EmptySettlement({ code }) {
  const title = getErrorMessage({ code });
  useAnnouncement(title);

  return (
    <SheetHeading
      illustration={<IconBadge name="checkmark-done" size={56} />}
      title={title}
      message={EXPLANATIONS[code]}
    />
  );
}
