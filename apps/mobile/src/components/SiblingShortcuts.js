import { ScrollView } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { maxFontScales, radii, sizes, spacing } from '../../styles';
import { useAppStore } from '../hooks/useAppStore';
import { useToday } from '../hooks/useClock';
import { createStylesHook } from '../hooks/useTheme';
import { selectEligibleChildren } from '../store/selectors/dailyCounts';
import { getChildName } from '../utils/children';
import { ChildAvatar } from './ChildAvatar';
import { AppText } from './common/AppText';
import { PressableScale } from './common/PressableScale';

/** The toast's "Also for" row: the children outside `loggedChildIds` who can still log `card`. */
export function SiblingShortcuts({ card, loggedChildIds, onSelect }) {
  const styles = useStyles();
  const today = useToday();
  const children = useAppStore(useShallow(state => selectEligibleChildren(state, card, today)));
  const siblings = children.filter(child => !loggedChildIds.includes(child.id));
  if (siblings.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      <AppText
        aria-hidden
        variant="detail"
        color="onInverse"
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        Also for
      </AppText>
      {siblings.map(child => (
        <PressableScale
          key={child.id}
          aria-label={`Also for ${getChildName(child)}`}
          onPress={() => onSelect(child.id)}
          style={styles.shortcut}
        >
          <ChildAvatar child={child} size={32} />
          <AppText
            variant="detail"
            weight="bold"
            color="onInverse"
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {getChildName(child)}
          </AppText>
        </PressableScale>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingBottom: spacing.base,
  },
  shortcut: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 5,
    paddingRight: spacing.base,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
}));
