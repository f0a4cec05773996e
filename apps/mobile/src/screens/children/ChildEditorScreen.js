import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ChildNameField } from '../../components/ChildNameField';
import { EditorScreen } from '../../components/EditorScreen';
import { FirstChildNameField } from '../../components/FirstChildNameField';
import { IconField } from '../../components/iconPicker/IconField';
import { CHILD_EMOJI } from '../../config/suggestedEmoji';
import { useAppStore } from '../../hooks/useAppStore';
import { useEditorWrite } from '../../hooks/useEditorWrite';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { selectAllChildren, selectHasSiblings } from '../../store/selectors/children';
import { getChangedFields } from '../../utils/changedFields';
import { createChildNameRules, suggestAvatar } from '../../utils/childForms';
import { normalizeText } from '../../utils/text';
import { ArchiveChildRow } from './ArchiveChildRow';
import { AvatarPreview } from './AvatarPreview';
import { ColorField } from './ColorField';

function createFormValues(child, siblings) {
  const { name = '', icon, color } = child ?? suggestAvatar(siblings);
  return { name, icon, color, firstChildName: '' };
}

export function ChildEditorScreen({ route }) {
  const { saveChild } = useServices().children;
  const { showToast } = useToast();
  const allChildren = useAppStore(selectAllChildren);
  const hasSiblings = useAppStore(selectHasSiblings);
  const child = allChildren.find(({ id }) => id === route.params?.childId);
  const siblings = allChildren.filter(other => other !== child);
  // Fixed at mount, so that its field stays while the screen closes after saving.
  const [unnamedChild] = useState(() => (child ? undefined : siblings.find(({ name }) => !name)));
  const { control, handleSubmit, formState } = useForm({
    defaultValues: createFormValues(child, siblings),
  });
  const { writeAndClose, isSaved, error } = useEditorWrite();

  async function saveDraft({ firstChildName, name, ...avatar }, fields) {
    const initialFields = child ? formState.defaultValues : {};
    const changedFields = getChangedFields({ name: normalizeText(name), ...avatar }, initialFields);
    await Promise.all([
      unnamedChild && saveChild({ id: unnamedChild.id, name: normalizeText(firstChildName) }),
      saveChild({ id: child?.id, ...changedFields, ...fields }),
    ]);
  }

  async function archiveChild(values) {
    await saveDraft(values, { archived: true });
    showToast({ icon: values.icon, message: `${normalizeText(values.name)} archived` });
  }

  return (
    <EditorScreen
      title={child ? 'Edit child' : 'New child'}
      preview={<AvatarPreview control={control} />}
      saveLabel="Save child"
      onSave={handleSubmit(values => writeAndClose(() => saveDraft(values)))}
      isDirty={formState.isDirty}
      isSaved={isSaved}
      error={error}
    >
      <ChildNameField
        control={control}
        label={unnamedChild ? "New child's name" : 'Name'}
        rules={createChildNameRules(siblings)}
      />
      {unnamedChild && <FirstChildNameField control={control} child={unnamedChild} />}
      <ColorField control={control} label={unnamedChild ? "New child's colour" : 'Colour'} />
      <IconField control={control} suggestedEmoji={CHILD_EMOJI} />
      {child && !child.archived && hasSiblings && (
        <ArchiveChildRow
          child={child}
          onArchive={handleSubmit(values => writeAndClose(() => archiveChild(values)))}
        />
      )}
    </EditorScreen>
  );
}
