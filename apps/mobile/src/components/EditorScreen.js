import { Button } from './common/Button';
import { DiscardChangesGuard } from './common/DiscardChangesGuard';
import { ErrorMessage } from './common/ErrorMessage';
import { Screen } from './common/Screen';

/** A form with a save button. `isSaved` and `error` come from `useEditorWrite`. */
export function EditorScreen({
  title,
  preview,
  saveLabel,
  onSave,
  isDirty,
  isSaved,
  error,
  children,
}) {
  const footer = (
    <>
      <ErrorMessage error={error} />
      <Button label={saveLabel} isLoading={isSaved} onPress={onSave} />
    </>
  );

  return (
    <>
      <Screen title={title} aside={preview} footer={footer}>
        {children}
      </Screen>
      <DiscardChangesGuard hasChanges={isDirty && !isSaved} />
    </>
  );
}
