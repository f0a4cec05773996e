import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { selectSelectedChild } from '../../store/selectors/children';
import { selectFamily } from '../../store/selectors/family';
import { PhoneHome } from './PhoneHome';
import { SettlementSheet } from './settlement/SettlementSheet';
import { useSettlementLauncher } from './settlement/useSettlementLauncher';
import { TabletHome } from './TabletHome';

export function HomeScreen() {
  const familyName = useAppStore(state => selectFamily(state)?.name);
  const child = useAppStore(selectSelectedChild);
  const isMotionReduced = useReducedMotion();
  const { isOpen, openSettlement, closeSettlement } = useSettlementLauncher();
  const listRef = useRef(null);
  const HomeLayout = useLayout().isTablet ? TabletHome : PhoneHome;

  // The store is emptied just before the navigator unmounts, when the device leaves the family.
  if (!child) return null;

  function scrollToBalance() {
    listRef.current?.scrollToTop({ animated: !isMotionReduced });
  }

  return (
    <>
      <HomeLayout
        title={familyName}
        child={child}
        listRef={listRef}
        onSettle={openSettlement}
        onShowBalance={scrollToBalance}
      />
      {isOpen && <SettlementSheet onSuccess={scrollToBalance} onHidden={closeSettlement} />}
    </>
  );
}
