import { View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { ItemIcon } from '../../components/ItemIcon';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { formatCount, formatNumber } from '../../utils/points';
import { EmptyListRow } from './EmptyListRow';

const TITLE = 'Streaks';
const MAX_ROW_COUNT = 5;

export function StreakList({ streaks }) {
  if (streaks.length === 0) {
    return (
      <ListGroup title={TITLE}>
        <EmptyListRow
          icon="flame"
          title="Any day can start one"
          subtitle="The same deposit two days in a row is a streak."
        />
      </ListGroup>
    );
  }

  const longestStreaks = streaks.slice(0, MAX_ROW_COUNT);
  const hasWeekdays = longestStreaks.some(({ card }) => card.weekdays.length > 0);
  return (
    <ListGroup title={TITLE} footnote={hasWeekdays && "A card's days off never end its streak."}>
      {longestStreaks.map(streak => (
        <StreakRow key={streak.card.id} {...streak} />
      ))}
    </ListGroup>
  );
}

function StreakRow({ card, dayCount }) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const subtitle = `${formatCount(dayCount, 'day')} in a row`;

  return (
    <ListRow
      role="group"
      aria-label={`${card.title}, ${subtitle}`}
      leading={!hasLargeText && <ItemIcon icon={card.icon} kind={card.kind} />}
      title={card.title}
      subtitle={subtitle}
      trailing={
        <View style={styles.badge}>
          <Icon name="flame" size={16} color="link" />
          <AppText weight="bold" color="link">
            {formatNumber(dayCount)}
          </AppText>
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(colors => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
