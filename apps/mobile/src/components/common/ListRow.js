import { Pressable, View } from 'react-native';

import { spacing } from '../../../styles';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * With `onPress` the row is a button, and shows a chevron unless `trailing` is given.
 * `accessory` holds controls of their own, which a screen reader cannot reach inside a button.
 * `children` go below the subtitle, and so does a string `value` with large text.
 */
export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  accessory,
  onPress,
  children,
  ...props
}) {
  const styles = useStyles();
  const isValueStacked = useLayout().hasLargeText && typeof value === 'string';
  const valueText = value !== undefined && (
    <AppText variant="detail" color="textMuted" style={!isValueStacked && styles.value}>
      {value}
    </AppText>
  );
  const mainStyle = [styles.main, accessory && styles.beforeAccessory];

  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        <AppText weight="medium">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {isValueStacked && valueText}
        {children}
      </View>
      {!isValueStacked && valueText}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          style={({ pressed }) => [mainStyle, pressed && styles.pressed]}
          {...props}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={mainStyle} {...props}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
  },
  beforeAccessory: { paddingRight: spacing.xs },
  pressed: { backgroundColor: colors.surfaceMuted },
  labels: { flex: 1, paddingVertical: 2 },
  value: { maxWidth: '55%', textAlign: 'right' },
}));
