import { StyleSheet, Switch } from 'react-native';

import { spacing } from '../../../styles';
import { useTheme } from '../../hooks/useTheme';
import { ListRow } from './ListRow';

export function SwitchRow({ title, value, onValueChange, ...props }) {
  const { colors } = useTheme();

  return (
    <ListRow
      title={title}
      accessory={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onValueChange}
          trackColor={{ false: colors.outline, true: colors.deposit }}
          thumbColor={colors.switchThumb}
          hitSlop={spacing.md}
          style={styles.switch}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  switch: { marginLeft: spacing.sm, marginRight: spacing.base },
});
