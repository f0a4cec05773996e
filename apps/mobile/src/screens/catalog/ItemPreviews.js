import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CardTile } from '../../components/CardTile';
import { CatalogItemRow } from '../../components/CatalogItemRow';
import { ListGroup } from '../../components/common/ListGroup';
import { MAX_CARD_POINTS, MAX_REWARD_COST } from '../../config/limits';
import { useLayout } from '../../hooks/useLayout';
import { parseCardFormValues, parseRewardFormValues } from '../../utils/catalogForms';

// A preview repeats the form's values, so screen readers skip it.

const TILE_WIDTH = 124;

export function CardPreview({ control }) {
  const { fontScale } = useLayout();
  const { title, points, ...card } = parseCardFormValues(useWatch({ control }));

  return (
    <View aria-hidden style={styles.cardPreview}>
      <CardTile
        card={{
          ...card,
          title: title || 'Your card',
          points: Math.min(points ?? 0, MAX_CARD_POINTS),
        }}
        style={{ width: TILE_WIDTH * Math.max(1, fontScale), maxWidth: '100%' }}
      />
    </View>
  );
}

export function RewardPreview({ control }) {
  const { title, cost, icon } = parseRewardFormValues(useWatch({ control }));

  return (
    <View aria-hidden>
      <ListGroup title="Preview">
        <CatalogItemRow
          item={{ icon, title: title || 'Your reward', cost: Math.min(cost ?? 0, MAX_REWARD_COST) }}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  cardPreview: { alignItems: 'center' },
});
