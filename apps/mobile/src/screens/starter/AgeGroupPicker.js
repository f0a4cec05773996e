import * as Haptics from 'expo-haptics';

import { maxFontScales, radii, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { ChipGroup } from '../../components/common/ChipGroup';
import { PressableScale } from '../../components/common/PressableScale';
import { ItemGlyph } from '../../components/ItemIcon';
import { STARTER_PACKS } from '../../config/starterPacks';
import { createStylesHook } from '../../hooks/useTheme';

export function AgeGroupPicker({ selectedPack, onSelect }) {
  const styles = useStyles();

  function selectPack(pack) {
    Haptics.selectionAsync();
    onSelect(pack);
  }

  return (
    <ChipGroup label="How old are they?">
      {STARTER_PACKS.map(pack => {
        const isSelected = pack === selectedPack;
        return (
          <PressableScale
            key={pack.ageRange}
            role="radio"
            aria-label={`Ages ${pack.ageRange}`}
            aria-checked={isSelected}
            onPress={() => selectPack(pack)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <ItemGlyph icon={pack.icon} size={30} />
            <AppText
              variant="titleSmall"
              color={isSelected ? 'link' : 'text'}
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {pack.ageRange}
            </AppText>
          </PressableScale>
        );
      })}
    </ChipGroup>
  );
}

const useStyles = createStylesHook(colors => ({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.link, backgroundColor: colors.primaryTint },
}));
