import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../styles';
import { Button } from '../../../components/common/Button';
import { ErrorMessage } from '../../../components/common/ErrorMessage';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { selectHasSiblings } from '../../../store/selectors/children';
import { formatCount, formatSignedPoints } from '../../../utils/points';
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

/** `settlement` is the result of `useSettlement`. */
export function ReviewActions({ settlement, onClose }) {
  const isOffline = useAppStore(state => state.isOffline);
  const { summary, newEntryCount, isPending, error } = settlement;

  return (
    <>
      {newEntryCount > 0 ? (
        <>
          <ErrorMessage error={{ code: 'log_changed' }} />
          <Button
            key="show"
            label={`Show ${formatCount(newEntryCount, 'new entry', 'new entries')}`}
            variant="secondary"
            onPress={settlement.showNewEntries}
          />
        </>
      ) : (
        <>
          <ErrorMessage error={isOffline ? { code: 'offline' } : error} />
          <Button
            key="settle"
            label={`Settle ${formatSignedPoints(summary.net)}`}
            isLoading={isPending}
            onPress={settlement.confirm}
          />
        </>
      )}
      <Button label="Not now" variant="text" disabled={isPending} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  fixedHeading: { paddingHorizontal: spacing.lg },
});
