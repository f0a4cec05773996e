import { StyleSheet } from 'react-native';

import { radii, sizes } from '../../../styles';
import { FramedInput } from './FramedInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, value, onChangeText, style, ...props }) {
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      size={18}
      color="textMuted"
      onPress={() => onChangeText('')}
    />
  );

  return (
    <FramedInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={18} color="textMuted" />}
      trailing={value !== '' && clearButton}
      frameStyle={[styles.frame, style]}
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: { paddingRight: 0, borderRadius: radii.pill },
  input: { minHeight: sizes.touchTarget, paddingVertical: 0 },
});
