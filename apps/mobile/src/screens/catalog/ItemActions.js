import { useState } from 'react';

import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { IconBadge } from '../../components/common/IconBadge';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { useAppStore } from '../../hooks/useAppStore';

export function ItemActions({ type: { noun, tabName }, item, onToggleArchived, onDelete }) {
  const isParentMode = useAppStore(state => state.isParentMode);
  // 'idle', 'confirming' or 'confirmed'.
  const [deleteStatus, setDeleteStatus] = useState('idle');

  // Deleting unmounts this component, so it waits until the sheet has closed.
  function handleSheetHidden() {
    if (deleteStatus === 'confirmed') onDelete();
  }

  return (
    <>
      <ListGroup footnote={item.isUsed && `This ${noun} has been used, so it can't be deleted.`}>
        <ListRow
          title={`${item.archived ? 'Restore' : 'Archive'} ${noun}`}
          subtitle={
            item.archived
              ? `Shows it on ${tabName} again`
              : `Hides it from ${tabName}. History stays.`
          }
          leading={<IconBadge name={item.archived ? 'arrow-undo' : 'archive'} />}
          trailing={false}
          onPress={() => onToggleArchived()}
        />
        {!item.isUsed && (
          <ListRow
            title={`Delete ${noun}`}
            leading={<IconBadge name="trash" color="fee" tint="feeTint" />}
            trailing={false}
            onPress={() => setDeleteStatus('confirming')}
          />
        )}
      </ListGroup>
      <ConfirmSheet
        isVisible={deleteStatus === 'confirming' && isParentMode && !item.isUsed}
        isDestructive
        icon="trash"
        title={`Delete “${item.title}”?`}
        message={`This removes the ${noun} from every device. It can't be brought back.`}
        confirmLabel="Delete"
        onConfirm={() => setDeleteStatus('confirmed')}
        onClose={() => setDeleteStatus('idle')}
        onHidden={handleSheetHidden}
      />
    </>
  );
}
