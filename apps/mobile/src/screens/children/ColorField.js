import { useController } from 'react-hook-form';

import { childColors, radii, sizes } from '../../../styles';
import { ChipGroup } from '../../components/common/ChipGroup';
import { Icon } from '../../components/common/Icon';
import { PressableScale } from '../../components/common/PressableScale';
import { createStylesHook } from '../../hooks/useTheme';

export function ColorField({ control }) {
  const styles = useStyles();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'color' });

  return (
    <ChipGroup label="Colour">
      {Object.entries(childColors).map(([color, backgroundColor]) => (
        <PressableScale
          key={color}
          role="radio"
          aria-label={color}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          hitSlop={4}
          style={[styles.swatch, { backgroundColor }, color === value && styles.selected]}
        >
          {color === value && <Icon name="checkmark" color="onPrimary" />}
        </PressableScale>
      ))}
    </ChipGroup>
  );
}

const useStyles = createStylesHook(colors => ({
  swatch: {
    flex: 1,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.button,
  },
  selected: { borderColor: colors.link },
}));
