import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useRequireParentMode } from '../../hooks/useRequireParentMode';
import { Screen } from '../common/Screen';
import { LockedState } from './LockedState';

const REASON = 'to continue';

/** Hides a stack screen outside parent mode. The screen stays mounted, so its draft survives. */
export function ParentModeGate({ children }) {
  const isFocused = useIsFocused();
  const isParentMode = useAppStore(state => state.isParentMode);
  const requireParentMode = useRequireParentMode();

  useEffect(() => {
    if (isFocused && !isParentMode) requireParentMode(REASON);
  }, [isFocused, isParentMode, requireParentMode]);

  // `display: 'none'` and view flattening both detach native views, which breaks an open sheet.
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={!isParentMode}
        style={[StyleSheet.absoluteFill, !isParentMode && styles.hidden]}
      >
        {children}
      </View>
      {!isParentMode && (
        <Screen title="Locked">
          <LockedState reason={REASON} />
        </Screen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
