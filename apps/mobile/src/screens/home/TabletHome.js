import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../styles';
import { VirtualList } from '../../components/common/VirtualList';
import { ParentModeChip } from '../../components/parentMode/ParentModeChip';
import { TabScreen } from '../../components/TabScreen';
import { BalanceSection } from './balance/BalanceSection';
import { useCardItems } from './cards/useCardItems';
import { LIST_ITEM_PROPS } from './listItems';
import { useLogItems } from './log/useLogItems';
import { useHomeLayout } from './useHomeLayout';

/** The cards in one pane, and the balance with Today's Log in another. Each scrolls on its own. */
export function TabletHome({ title, child, listRef, onSettle }) {
  const { logPaneWidth } = useHomeLayout();
  const cardItems = useCardItems(child.id);
  const logItems = useLogItems(onSettle);

  return (
    <TabScreen title={title} headerActions={<ParentModeChip />} isScrollable={false}>
      <View style={styles.panes}>
        <View style={styles.cardPane}>
          <VirtualList {...LIST_ITEM_PROPS} data={cardItems} contentContainerStyle={styles.cards} />
        </View>
        <View style={{ width: logPaneWidth }}>
          <VirtualList
            {...LIST_ITEM_PROPS}
            ref={listRef}
            data={logItems}
            ListHeaderComponent={<BalanceSection child={child} onSettle={onSettle} />}
            contentContainerStyle={styles.log}
          />
        </View>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  cardPane: { flex: 1 },
  cards: {
    paddingLeft: sizes.tabletGutter,
    paddingRight: spacing.md,
    paddingBottom: sizes.toastClearance,
  },
  log: {
    paddingLeft: spacing.md,
    paddingRight: sizes.tabletGutter,
    paddingBottom: sizes.toastClearance,
  },
});
