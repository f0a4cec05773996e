import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../styles';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { selectHasSiblings } from '../../../store/selectors/children';
import { ReviewHeading } from './ReviewHeading';
import { ReviewList } from './ReviewList';

export function SettlementReview({ summary, onRemove }) {
  const { hasLargeText } = useLayout();
  const hasSiblings = useAppStore(selectHasSiblings);
  const { childSummaries } = summary;
  const hasChildHeadings = hasSiblings || childSummaries.some(({ child }) => child.archived);
  const heading = <ReviewHeading summary={summary} hasChildHeadings={hasChildHeadings} />;

  // With large text a fixed heading would leave no room for the entries, so it scrolls with them.
  return (
    <>
      {!hasLargeText && <View style={styles.fixedHeading}>{heading}</View>}
      <ReviewList
        childSummaries={childSummaries}
        hasChildHeadings={hasChildHeadings}
        header={hasLargeText ? heading : null}
        onRemove={onRemove}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fixedHeading: { paddingHorizontal: spacing.lg },
});
