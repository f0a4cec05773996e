import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';

import { ListGroup } from '../../components/common/ListGroup';
import { LockedState } from '../../components/parentMode/LockedState';
import { ParentModeChip } from '../../components/parentMode/ParentModeChip';
import { TabScreen } from '../../components/TabScreen';
import { useAppStore } from '../../hooks/useAppStore';
import { useRequireParentMode } from '../../hooks/useRequireParentMode';
import { SettingsMenu } from './SettingsMenu';
import { AboutRow } from './SettingsRow';

const PIN_REASON = 'to open Settings';

export function SettingsScreen({ route }) {
  const requireParentMode = useRequireParentMode();
  const isParentMode = useAppStore(state => state.isParentMode);
  const isSelectedTab = useNavigationState(state => state.routes[state.index].key === route.key);

  // Only choosing the tab prompts: not locking by hand, and not returning from About.
  useEffect(() => {
    if (isSelectedTab) requireParentMode(PIN_REASON);
  }, [isSelectedTab, requireParentMode]);

  return (
    <TabScreen title="Settings" isFullWidth={isParentMode} headerActions={<ParentModeChip />}>
      {isParentMode ? (
        <SettingsMenu />
      ) : (
        <>
          <LockedState reason={PIN_REASON} />
          <ListGroup>
            <AboutRow />
          </ListGroup>
        </>
      )}
    </TabScreen>
  );
}
