import { useForm } from 'react-hook-form';

import { EditorScreen } from '../../components/EditorScreen';
import { InlineMessage } from '../../components/common/InlineMessage';
import { useAppStore } from '../../hooks/useAppStore';
import { useEditorWrite } from '../../hooks/useEditorWrite';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { getChangedFields } from '../../utils/changedFields';
import { ItemActions } from './ItemActions';

/**
 * The editor screen of a catalog `type`. Without `itemId` it creates an item. `Preview` and
 * `Fields` receive the form's `control`.
 */
export function CatalogEditor({ type, itemId, Preview, Fields }) {
  const { saveItem, deleteItem } = type.getActions(useServices());
  const { showToast } = useToast();
  const item = useAppStore(state => type.selectItems(state).find(({ id }) => id === itemId));
  const { control, handleSubmit, formState } = useForm({
    defaultValues: type.createFormValues(item),
  });
  const { writeAndClose, isSaving, isSaved, error } = useEditorWrite();
  const isDeletedElsewhere = itemId !== undefined && !item && !isSaving && !isSaved;

  function saveDraft(values, fields) {
    const initialFields = item ? type.parseFormValues(formState.defaultValues) : {};
    const changedFields = getChangedFields(type.parseFormValues(values), initialFields);
    return saveItem({ id: item?.id, ...changedFields, ...fields });
  }

  async function toggleArchived(values) {
    await saveDraft(values, { archived: !item.archived });
    showToast({
      icon: values.icon,
      message: `${values.title.trim()} ${item.archived ? 'restored' : 'archived'}`,
    });
  }

  async function deleteUnusedItem() {
    await deleteItem(item.id);
    showToast({ icon: item.icon, message: `${item.title} deleted` });
  }

  return (
    <EditorScreen
      title={`${itemId ? 'Edit' : 'New'} ${type.noun}`}
      preview={<Preview control={control} />}
      saveLabel={`Save ${type.noun}`}
      onSave={handleSubmit(values => writeAndClose(() => saveDraft(values)))}
      isDirty={formState.isDirty}
      isSaved={isSaved}
      error={error}
    >
      {isDeletedElsewhere && (
        <InlineMessage
          message={`This ${type.noun} was deleted on another device. Saving adds it again.`}
        />
      )}
      <Fields control={control} />
      {item && (
        <ItemActions
          type={type}
          item={item}
          onToggleArchived={handleSubmit(values => writeAndClose(() => toggleArchived(values)))}
          onDelete={() => writeAndClose(deleteUnusedItem)}
        />
      )}
    </EditorScreen>
  );
}
