import { useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { createStylesHook } from '../../../hooks/useTheme';

// Long enough that a slanted scroll deletes nothing.
const DELETE_THRESHOLD = 96;

export function SwipeToDelete({ onDelete, onSwipingChange, children }) {
  const styles = useStyles();
  const swipeableRef = useRef(null);

  function handleOpen() {
    // The row stays when the parent cancels a confirmation.
    swipeableRef.current?.close();
    onDelete();
  }

  function renderDeleteAction() {
    return (
      <View aria-hidden style={styles.action}>
        <Icon name="trash" size={20} color="surface" />
        <AppText weight="bold" color="surface">
          Delete
        </AppText>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableOpen={handleOpen}
      onSwipeableClose={() => onSwipingChange(false)}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook(colors => ({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    backgroundColor: colors.fee,
  },
}));
