import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../styles';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { selectHasSiblings } from '../../../store/selectors/children';
import { ReviewHeading } from './ReviewHeading';
import { ReviewList } from './ReviewList';

export function SettlementReview({ summary, onRemove }) {
  const { hasLargeText, isVeryShort } = useLayout();
  const hasSiblings = useAppStore(selectHasSiblings);
  const { childSummaries } = summary;
  const hasChildHeadings = hasSiblings || childSummaries.some(({ child }) => child.archived);
  const heading = <ReviewHeading summary={summary} hasChildHeadings={hasChildHeadings} />;
  // The heading scrolls with the entries where it would leave them no room.
  const isHeadingFixed = !hasLargeText && !isVeryShort;

  return (
    <>
      {isHeadingFixed && <View style={styles.fixedHeading}>{heading}</View>}
      <ReviewList
        childSummaries={childSummaries}
        hasChildHeadings={hasChildHeadings}
        header={isHeadingFixed ? null : heading}
        onRemove={onRemove}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fixedHeading: { paddingHorizontal: spacing.lg },
});
