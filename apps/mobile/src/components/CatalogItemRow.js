import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { useLayout } from '../hooks/useLayout';
import { getItemKind } from '../utils/catalogItems';
import { formatCount, formatNumber, formatSignedPoints, getSignedPoints } from '../utils/points';
import { Coin } from './Coin';
import { AppText } from './common/AppText';
import { ListRow } from './common/ListRow';
import { ItemIcon } from './ItemIcon';
import { PointsText } from './PointsText';

/** A card or a reward as a list row. `indicator` is a decoration after its points or cost. */
export function CatalogItemRow({ item, subtitle, indicator, ...props }) {
  const { hasLargeText } = useLayout();
  const kind = getItemKind(item);
  const isReward = kind === 'redemption';
  const amountLabel = isReward
    ? formatCount(item.cost, 'point')
    : formatSignedPoints(getSignedPoints(item));
  const amount = isReward ? (
    <Cost cost={item.cost} />
  ) : (
    <PointsText points={getSignedPoints(item)} />
  );

  return (
    <ListRow
      aria-label={[item.title, amountLabel, subtitle].filter(Boolean).join(', ')}
      title={item.title}
      subtitle={subtitle}
      leading={<ItemIcon icon={item.icon} kind={kind} />}
      trailing={
        <View style={styles.trailing}>
          {!hasLargeText && amount}
          {indicator}
        </View>
      }
      {...props}
    >
      {hasLargeText && amount}
    </ListRow>
  );
}

function Cost({ cost }) {
  return (
    <View style={styles.cost}>
      <Coin size={18} />
      <AppText variant="titleSmall">{formatNumber(cost)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cost: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
