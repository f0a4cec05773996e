import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { useLayout } from '../hooks/useLayout';
import { useToast } from '../hooks/useToast';
import { Button } from './common/Button';
import { IconButton } from './common/IconButton';

/** The accessory of an archived row. `onRestore` returns the promise of a queued write. */
export function RestoreButton({ name, icon, onRestore }) {
  const { hasLargeText } = useLayout();
  const { showToast, showErrorToast } = useToast();
  const label = `Restore ${name}`;

  function handlePress() {
    onRestore().then(() => showToast({ icon, message: `${name} restored` }), showErrorToast);
  }

  // With large text the row's title needs the width.
  return hasLargeText ? (
    <IconButton
      icon="arrow-undo"
      label={label}
      color="link"
      onPress={handlePress}
      style={styles.button}
    />
  ) : (
    <Button
      label="Restore"
      aria-label={label}
      variant="text"
      isCompact
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.xs },
});
