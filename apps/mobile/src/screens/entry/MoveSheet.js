import { useMutation } from '@tanstack/react-query';

import { ChildAvatar } from '../../components/ChildAvatar';
import { Button } from '../../components/common/Button';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { SheetHeading } from '../../components/common/SheetHeading';
import { useRequireParentMode } from '../../hooks/useRequireParentMode';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { formatSignedPoints } from '../../utils/points';
import { getChildName } from '../../utils/text';

const TITLE = 'Move to another child';

export function MoveSheet({ entry, siblings, isVisible, onClose }) {
  const { entries } = useServices();
  const { showToast } = useToast();
  const requireParentMode = useRequireParentMode();
  const move = useMutation({
    mutationFn: child => entries.moveEntry(entry.id, child.id),
    onSuccess(result, child) {
      onClose();
      showToast({ icon: child.icon, message: `Moved to ${getChildName(child)}` });
    },
  });

  async function moveEntry(child) {
    if (await requireParentMode('to move this entry')) move.mutate(child);
  }

  return (
    <Sheet
      label={TITLE}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={move.reset}
      footer={<Button label="Cancel" variant="text" onPress={onClose} />}
    >
      <SheetHeading
        title={TITLE}
        message={`Who is “${entry.titleSnapshot}” (${formatSignedPoints(entry.points)}) for?`}
      />
      <ListGroup>
        {siblings.map(child => (
          <ListRow
            key={child.id}
            title={getChildName(child)}
            leading={<ChildAvatar child={child} />}
            disabled={move.isPending}
            onPress={() => moveEntry(child)}
          />
        ))}
      </ListGroup>
      <ErrorMessage error={move.error} />
    </Sheet>
  );
}
