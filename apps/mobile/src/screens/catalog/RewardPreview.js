import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { maxFontScales, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Panel } from '../../components/common/Panel';
import { DraftPreview } from '../../components/DraftPreview';
import { ItemIcon } from '../../components/ItemIcon';
import { MAX_REWARD_COST } from '../../config/limits';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { parseRewardFormValues } from '../../utils/catalogForms';
import { formatCount } from '../../utils/points';

export function RewardPreview({ control }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  const { title, cost, icon } = parseRewardFormValues(useWatch({ control }));
  const textProps = {
    align: isWide ? 'center' : 'left',
    maxFontSizeMultiplier: maxFontScales.control,
  };

  return (
    <DraftPreview caption="What your child saves for.">
      <Panel style={isWide ? styles.tile : styles.row}>
        <ItemIcon icon={icon} kind="redemption" size={56} />
        <View style={isWide ? styles.tileLabels : styles.rowLabels}>
          <AppText variant="titleSmall" numberOfLines={2} {...textProps}>
            {title || 'Your reward'}
          </AppText>
          <AppText variant="detail" color="textMuted" {...textProps}>
            {formatCount(Math.min(cost ?? 0, MAX_REWARD_COST), 'point')}
          </AppText>
        </View>
      </Panel>
    </DraftPreview>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: { width: 168, alignItems: 'center', gap: spacing.sm },
  tileLabels: { alignSelf: 'stretch' },
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  rowLabels: { flex: 1 },
}));
