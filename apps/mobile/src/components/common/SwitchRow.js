import * as Haptics from 'expo-haptics';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { ListRow } from './ListRow';

/** The whole row is the control, for touch and for screen readers; the switch shows its state. */
export function SwitchRow({ title, value, onValueChange, ...props }) {
  const { colors } = useTheme();

  function toggleValue() {
    Haptics.selectionAsync();
    onValueChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={props.subtitle}
      title={title}
      onPress={toggleValue}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.outline, true: colors.deposit }}
            thumbColor={colors.switchThumb}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
