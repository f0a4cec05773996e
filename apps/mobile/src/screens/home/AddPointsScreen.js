import { useForm, useWatch } from 'react-hook-form';

import { ChildSwitcher } from '../../components/ChildSwitcher';
import { EditorScreen } from '../../components/EditorScreen';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { useEditorWrite } from '../../hooks/useEditorWrite';
import { useServices } from '../../hooks/useServices';
import { useUndoToast } from '../../hooks/useUndoToast';
import { selectChildCards } from '../../store/selectors/catalog';
import { selectSelectedChild } from '../../store/selectors/children';
import { addDays } from '../../utils/dates';
import { createEntryDraft } from './addPoints/createEntryDraft';
import { ForgottenCardFields } from './addPoints/ForgottenCardFields';
import { ModeField } from './addPoints/ModeField';
import { OneOffFields } from './addPoints/OneOffFields';

const DEFAULT_VALUES = { mode: 'oneOff', kind: 'deposit', reason: '', points: '10', cardId: null };

export function AddPointsScreen() {
  const { entries } = useServices();
  const showUndoToast = useUndoToast();
  const today = useToday();
  const child = useAppStore(selectSelectedChild);
  const cards = useAppStore(selectChildCards);
  const { writeAndClose, isSaved, error } = useEditorWrite();
  const { control, handleSubmit } = useForm({
    defaultValues: { ...DEFAULT_VALUES, day: addDays(today, -1) },
  });
  const values = useWatch({ control });
  const mode = cards.length > 0 ? values.mode : 'oneOff';
  const draft = createEntryDraft({ ...values, mode }, cards);

  async function addEntry() {
    const entryId = await entries.addEntry({ ...draft, childId: child.id });
    showUndoToast({ card: draft, childId: child.id, entryId });
  }

  return (
    <EditorScreen
      title="Add points"
      saveLabel={mode === 'oneOff' ? "Add to Today's Log" : `Add “${draft.title}”`}
      onSave={handleSubmit(() => writeAndClose(addEntry))}
      isDirty={values.reason !== ''}
      isSaved={isSaved}
      error={error}
    >
      <ChildSwitcher />
      {cards.length > 0 && <ModeField control={control} />}
      {mode === 'oneOff' ? (
        <OneOffFields control={control} />
      ) : (
        <ForgottenCardFields
          control={control}
          cards={cards}
          selectedCardId={draft.sourceId}
          today={today}
        />
      )}
    </EditorScreen>
  );
}
