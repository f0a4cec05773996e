import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../styles';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { AppText } from '../../components/common/AppText';
import { SectionLabel } from '../../components/common/SectionLabel';
import { VirtualList } from '../../components/common/VirtualList';
import { useLayout } from '../../hooks/useLayout';
import { GoalPanel } from './GoalPanel';
import { PendingRequest } from './PendingRequest';
import { RequestAnswer } from './RequestAnswer';
import { RewardRow } from './RewardRow';
import { useRequestActions } from './useRequestActions';

const CELL_MARGIN = spacing.md / 2;
const MIN_COLUMN_WIDTH = 320;
const FULL_WIDTH_TYPES = ['heading', 'goal'];

/** `items` comes from `createListItems`. A tablet shows them in columns. */
export function RewardsList({ items, savings, onPressReward, onApprove, onCelebrate }) {
  const { width, fontScale, gutter } = useLayout();
  const { cancelRequest, declineRequest } = useRequestActions();
  const columnWidth = MIN_COLUMN_WIDTH * Math.max(1, fontScale);
  const columnCount = Math.max(1, Math.floor((width - 2 * gutter) / columnWidth));

  // The keys stop a recycled cell from carrying a button's pending state to another request.
  function renderContent({ type, title, hint, request, reward }) {
    switch (type) {
      case 'heading':
        return <Heading title={title} hint={hint} />;
      case 'answer':
        return (
          <RequestAnswer
            key={request.id}
            request={request}
            onCelebrate={() => onCelebrate(request)}
          />
        );
      case 'request':
        return (
          <PendingRequest
            key={request.id}
            request={request}
            onApprove={() => onApprove(request)}
            onDecline={() => declineRequest(request)}
            onCancel={() => cancelRequest(request)}
          />
        );
      case 'goal':
        return (
          <GoalPanel reward={reward} savings={savings} onPress={() => onPressReward(reward)} />
        );
      default:
        return (
          <RewardRow reward={reward} savings={savings} onPress={() => onPressReward(reward)} />
        );
    }
  }

  function setItemSpan(layout, item) {
    layout.span = FULL_WIDTH_TYPES.includes(item.type) ? columnCount : 1;
  }

  return (
    <VirtualList
      key={columnCount}
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      overrideItemLayout={setItemSpan}
      renderItem={({ item }) => (
        <View style={[styles.cell, item.type !== 'heading' && styles.spacedCell]}>
          {renderContent(item)}
        </View>
      )}
      ListHeaderComponent={<ChildSwitcher style={styles.switcher} />}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter - CELL_MARGIN }]}
    />
  );
}

function Heading({ title, hint }) {
  const { isTablet } = useLayout();

  return (
    <View style={[styles.heading, isTablet && styles.tabletHeading]}>
      <SectionLabel>{title}</SectionLabel>
      {hint && (
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  switcher: {
    maxWidth: sizes.sheetMaxWidth,
    marginHorizontal: CELL_MARGIN,
    marginBottom: spacing.md,
  },
  cell: { flexGrow: 1, paddingHorizontal: CELL_MARGIN },
  spacedCell: { paddingBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
  },
  tabletHeading: { justifyContent: 'flex-start', columnGap: spacing.xs },
  hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
