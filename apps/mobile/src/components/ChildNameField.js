import { MAX_CHILD_NAME_LENGTH } from '../config/limits';
import { FormTextField } from './common/FormTextField';

export function ChildNameField({ name = 'name', ...props }) {
  return (
    <FormTextField
      name={name}
      placeholder="First name"
      characterLimit={MAX_CHILD_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
