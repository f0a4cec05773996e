import { useState } from 'react';

import { Icon } from '../../components/common/Icon';
import { IconBadge } from '../../components/common/IconBadge';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useRequireParentMode } from '../../hooks/useRequireParentMode';
import { selectActiveChildren } from '../../store/selectors/children';
import { getCorrectionWording } from '../../utils/correctionWording';
import { CorrectionSheet } from './CorrectionSheet';
import { DeleteSheet } from './DeleteSheet';
import { MoveSheet } from './MoveSheet';
import { NoteSheet } from './NoteSheet';

const MOVE_ACTION = { id: 'move', title: 'Move to another child', badge: { name: 'people' } };
const DELETE_ACTION = {
  id: 'delete',
  title: 'Delete entry',
  badge: { name: 'trash', color: 'fee', tint: 'feeTint' },
};

function getActions(entry, { canMove, isCorrected }) {
  if (entry.status === 'today') {
    const title = entry.note ? 'Edit the note' : 'Add a note';
    const noteAction = { id: 'note', title, badge: { name: 'create' } };
    return canMove ? [noteAction, MOVE_ACTION, DELETE_ACTION] : [noteAction, DELETE_ACTION];
  }
  if (isCorrected || entry.kind === 'correction') return [];
  const title = getCorrectionWording(entry).action;
  return [{ id: 'correct', title, badge: { name: 'arrow-undo' } }];
}

/** The sheets stay mounted when their action goes, so that they can close with an animation. */
export function ParentActions({ entry }) {
  const requireParentMode = useRequireParentMode();
  const { hasLargeText } = useLayout();
  const isParentMode = useAppStore(state => state.isParentMode);
  const isCorrected = useAppStore(state => entry.id in state.data.correctionIds);
  const siblings = useAppStore(selectActiveChildren).filter(child => child.id !== entry.childId);
  const [openActionId, setOpenActionId] = useState(null);
  const actions = getActions(entry, { canMove: siblings.length > 0, isCorrected });

  async function openAction(actionId) {
    if (await requireParentMode('to change this entry')) setOpenActionId(actionId);
  }

  function getSheetProps(actionId) {
    // Another device can settle or correct the entry while a sheet is open.
    const isAvailable = actions.some(action => action.id === actionId);
    return {
      entry,
      isVisible: isAvailable && openActionId === actionId,
      onClose: () => setOpenActionId(null),
    };
  }

  return (
    <>
      {actions.length > 0 && (
        <ListGroup title="For parents">
          {actions.map(({ id, title, badge }) => (
            <ListRow
              key={id}
              title={title}
              leading={!hasLargeText && <IconBadge {...badge} />}
              trailing={
                isParentMode ? null : <Icon name="lock-closed" size={16} color="textMuted" />
              }
              onPress={() => openAction(id)}
            />
          ))}
        </ListGroup>
      )}
      {/* Stays open after a settlement, so that a draft never disappears while it is typed. */}
      <NoteSheet {...getSheetProps('note')} isVisible={openActionId === 'note'} />
      <MoveSheet {...getSheetProps('move')} siblings={siblings} />
      <DeleteSheet {...getSheetProps('delete')} />
      <CorrectionSheet {...getSheetProps('correct')} />
    </>
  );
}
