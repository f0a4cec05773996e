import { StyleSheet } from 'react-native';

import { spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { formatCount } from '../../../utils/points';

export function UnscheduledCardsNote({ cardCount }) {
  return (
    <AppText variant="caption" color="textMuted" style={styles.note}>
      {formatCount(cardCount, 'more card')} on other days
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
