import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { radii, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { IconBadge } from '../../../components/common/IconBadge';
import { PressableScale } from '../../../components/common/PressableScale';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook } from '../../../hooks/useTheme';

const MODES = [
  { value: 'oneOff', label: 'One-off', hint: 'No card covers it', icon: 'sparkles' },
  { value: 'forgottenCard', label: 'Forgotten card', hint: 'For an earlier day', icon: 'calendar' },
];

export function ModeField({ control }) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const {
    field: { value: selectedValue, onChange },
  } = useController({ control, name: 'mode' });

  return (
    <View
      role="radiogroup"
      aria-label="What to add"
      style={[styles.group, !hasLargeText && styles.row]}
    >
      {MODES.map(({ value, label, hint, icon }) => {
        const isSelected = value === selectedValue;
        return (
          <PressableScale
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            accessibilityHint={hint}
            onPress={() => onChange(value)}
            style={[styles.option, !hasLargeText && styles.column, isSelected && styles.selected]}
          >
            {!hasLargeText && (
              <IconBadge
                name={isSelected ? icon : `${icon}-outline`}
                color={isSelected ? 'onPrimary' : 'textMuted'}
                tint={isSelected ? 'primary' : 'surfaceMuted'}
              />
            )}
            <AppText weight="bold" style={!hasLargeText && styles.label}>
              {label}
            </AppText>
            <AppText variant="detail" color="textMuted">
              {hint}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  option: {
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.link, backgroundColor: colors.primaryTint },
  label: { paddingTop: spacing.sm },
}));
