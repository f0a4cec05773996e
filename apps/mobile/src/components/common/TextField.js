import { View } from 'react-native';

import { getTextLength } from '../../utils/text';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FramedInput } from './FramedInput';
import { SectionLabel } from './SectionLabel';

/** `characterLimit` shows a counter and never cuts pasted text; validation reports the excess. */
export function TextField({ label, value, errorMessage, characterLimit, ...props }) {
  return (
    <View>
      <SectionLabel aria-hidden>{label}</SectionLabel>
      <FramedInput
        aria-label={label}
        value={value}
        isInvalid={Boolean(errorMessage)}
        trailing={characterLimit && <CharacterCounter text={value} limit={characterLimit} />}
        {...props}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}

function CharacterCounter({ text, limit }) {
  const length = getTextLength(text);

  return (
    <AppText aria-hidden variant="caption" color={length > limit ? 'fee' : 'textMuted'}>
      {length}/{limit}
    </AppText>
  );
}
