import * as Haptics from 'expo-haptics';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { childColors, radii, sizes, spacing } from '../../../styles';
import { Icon } from '../../components/common/Icon';
import { Panel } from '../../components/common/Panel';
import { PressableScale } from '../../components/common/PressableScale';
import { SectionLabel } from '../../components/common/SectionLabel';
import { createStylesHook } from '../../hooks/useTheme';

export function ColorField({ control, label }) {
  const styles = useStyles();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'color' });

  function selectColor(color) {
    Haptics.selectionAsync();
    onChange(color);
  }

  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <Panel role="radiogroup" aria-label={label} isPadded={false} style={styles.row}>
        {Object.entries(childColors).map(([color, backgroundColor]) => (
          <PressableScale
            key={color}
            role="radio"
            aria-label={color}
            aria-checked={color === value}
            onPress={() => selectColor(color)}
            pressedScale={0.85}
            style={[styles.swatch, { backgroundColor }, color === value && styles.selected]}
          >
            {color === value && <Icon name="checkmark" color="onPrimary" />}
          </PressableScale>
        ))}
      </Panel>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  selected: { borderColor: colors.link },
}));
