import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { ChildAvatar } from '../../components/ChildAvatar';
import { ChildNameField } from '../../components/ChildNameField';
import { EditorScreen } from '../../components/EditorScreen';
import { FirstChildNameField } from '../../components/FirstChildNameField';
import { IconField } from '../../components/iconPicker/IconField';
import { CHILD_EMOJI } from '../../config/suggestedEmoji';
import { useAppStore } from '../../hooks/useAppStore';
import { useEditorWrite } from '../../hooks/useEditorWrite';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { selectAllChildren, selectHasSiblings } from '../../store/selectors/children';
import { getChangedFields } from '../../utils/changedFields';
import { createChildNameRules, suggestAvatar } from '../../utils/childForms';
import { normalizeText } from '../../utils/text';
import { ArchiveChildRow } from './ArchiveChildRow';
import { ColorField } from './ColorField';

function createFormValues(child, siblings) {
  const { name = '', icon, color } = child ?? suggestAvatar(siblings);
  return { name, icon, color, firstChildName: '' };
}

export function ChildEditorScreen({ route }) {
  const { saveChild } = useServices().children;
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

  const createSubmitHandler = fields =>
    handleSubmit(values => writeAndClose(() => saveDraft(values, fields)));

  return (
    <EditorScreen
      title={child ? 'Edit child' : 'New child'}
      saveLabel="Save child"
      onSave={createSubmitHandler()}
      isDirty={formState.isDirty}
      isSaved={isSaved}
      error={error}
    >
      <AvatarPreview control={control} />
      <ChildNameField
        control={control}
        label={unnamedChild ? "New child's name" : 'Name'}
        rules={createChildNameRules(siblings)}
      />
      {unnamedChild && <FirstChildNameField control={control} child={unnamedChild} />}
      <ColorField control={control} />
      <IconField control={control} suggestedEmoji={CHILD_EMOJI} />
      {child && !child.archived && hasSiblings && (
        <ArchiveChildRow child={child} onPress={createSubmitHandler({ archived: true })} />
      )}
    </EditorScreen>
  );
}

function AvatarPreview({ control }) {
  const styles = useStyles();

  return (
    <View style={styles.avatarRing}>
      <ChildAvatar child={useWatch({ control })} size={88} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  avatarRing: {
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
