import { useMemo, useRef, useState } from 'react';

import { maxFontScales, sizes } from '../../../styles';
import { VirtualList } from '../../components/common/VirtualList';
import { ParentModeChip } from '../../components/parentMode/ParentModeChip';
import { TabScreen } from '../../components/TabScreen';
import { useAppStore } from '../../hooks/useAppStore';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useLayout } from '../../hooks/useLayout';
import { selectChildCards } from '../../store/selectors/catalog';
import { selectUnsettledEntries } from '../../store/selectors/entries';
import { BalanceSection } from './balance/BalanceSection';
import { HeaderBalance } from './balance/HeaderBalance';
import { useCardItems } from './cards/useCardItems';
import { LIST_ITEM_PROPS } from './listItems';
import { useLogItems } from './log/useLogItems';

// The distance from the panel's bottom edge to the middle of its balance, at a font scale of 1.
const BALANCE_BOTTOM_OFFSET = 88;

const selectHasLog = state =>
  selectChildCards(state).length > 0 || selectUnsettledEntries(state).length > 0;

/** The balance, the cards and Today's Log as one list. */
export function PhoneHome({ title, child, listRef, onSettle, onShowBalance }) {
  const columnStyle = useColumnStyle();
  const fontScale = Math.min(useLayout().fontScale, maxFontScales.control);
  const cardItems = useCardItems(child.id);
  const logItems = useLogItems(onSettle);
  const hasLog = useAppStore(selectHasLog);
  const [isBalanceInHeader, setIsBalanceInHeader] = useState(false);
  const balanceOffsetY = useRef(Infinity);

  const items = useMemo(
    () => (hasLog ? [...cardItems, ...logItems] : cardItems),
    [cardItems, hasLog, logItems]
  );

  function handleBalanceLayout({ nativeEvent }) {
    balanceOffsetY.current = nativeEvent.layout.height - BALANCE_BOTTOM_OFFSET * fontScale;
  }

  function handleScroll({ nativeEvent }) {
    setIsBalanceInHeader(nativeEvent.contentOffset.y > balanceOffsetY.current);
  }

  const headerActions = (
    <>
      {isBalanceInHeader && <HeaderBalance child={child} onPress={onShowBalance} />}
      <ParentModeChip hasAdjacentChip={isBalanceInHeader} />
    </>
  );

  return (
    <TabScreen title={title} headerActions={headerActions} isScrollable={false}>
      <VirtualList
        {...LIST_ITEM_PROPS}
        ref={listRef}
        data={items}
        ListHeaderComponent={
          <BalanceSection child={child} onSettle={onSettle} onLayout={handleBalanceLayout} />
        }
        contentContainerStyle={{ ...columnStyle, paddingBottom: sizes.toastClearance }}
        onScroll={handleScroll}
        scrollEventThrottle={16}
      />
    </TabScreen>
  );
}
