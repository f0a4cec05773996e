import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../../styles';
import { ListGroup } from '../../components/common/ListGroup';
import { LockedState } from '../../components/parentMode/LockedState';
import { ParentModeChip } from '../../components/parentMode/ParentModeChip';
import { TabScreen } from '../../components/TabScreen';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useRequireParentMode } from '../../hooks/useRequireParentMode';
import { FamilyBanner } from './FamilyBanner';
import { SettingsMenu } from './SettingsMenu';
import { AboutRow } from './SettingsRow';

const PIN_REASON = 'to open Settings';

export function SettingsScreen({ route }) {
  const { isTablet, isVeryShort } = useLayout();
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
        <>
          {isTablet && !isVeryShort && <FamilyBanner />}
          <SettingsMenu />
        </>
      ) : (
        <>
          <LockedState reason={PIN_REASON} />
          <View style={styles.lockedFooter}>
            <ListGroup>
              <AboutRow />
            </ListGroup>
          </View>
        </>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  lockedFooter: { width: '100%', maxWidth: sizes.sheetMaxWidth, alignSelf: 'center' },
});
