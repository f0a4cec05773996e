import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { useLayout } from '../../hooks/useLayout';
import { getTextLength } from '../../utils/text';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FramedInput } from './FramedInput';
import { SectionLabel } from './SectionLabel';

/** `characterLimit` shows a counter and never cuts pasted text; validation reports the excess. */
export function TextField({ label, value, errorMessage, characterLimit, ...props }) {
  const { hasLargeText } = useLayout();
  const isCounterInLabel = hasLargeText || props.multiline;
  const counter = characterLimit && <CharacterCounter text={value} limit={characterLimit} />;

  return (
    <View>
      <View style={styles.labelRow}>
        <SectionLabel aria-hidden style={styles.label}>
          {label}
        </SectionLabel>
        {isCounterInLabel && counter}
      </View>
      <FramedInput
        aria-label={label}
        value={value}
        isInvalid={Boolean(errorMessage)}
        trailing={!isCounterInLabel && counter}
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

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'baseline', paddingRight: spacing.xs },
  label: { flex: 1 },
});
