import { maxFontScales, opacities, radii, sizes, spacing } from '../../../styles';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/** A pill-shaped button. As one of several choices, give it `role="radio"` or `"checkbox"`. */
export function Chip({
  label,
  icon,
  role = 'button',
  isSelected = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = isSelected ? 'onInverse' : 'text';

  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      style={[styles.chip, style, isSelected && styles.selected, disabled && styles.disabled]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      {label !== undefined && (
        <AppText
          variant="detail"
          weight="medium"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </PressableScale>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.inverseSurface },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
