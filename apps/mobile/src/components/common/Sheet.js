import { Pressable } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { durations, opacities } from '../../../styles';
import { useLayout } from '../../hooks/useLayout';
import { useSheetPresentation } from '../../hooks/useSheetPresentation';
import { createStylesHook } from '../../hooks/useTheme';
import { RepeatTapGuard } from './RepeatTapGuard';
import { SheetPanel } from './SheetPanel';

// react-native-modal replaces a duration of 0 with its default.
const MINIMUM_DURATION_MS = 1;

/**
 * A bottom sheet on a phone and a centred dialog on a tablet; the only user of react-native-modal.
 *
 * Another sheet or screen may open at any time: this one then closes, unmounts its children and
 * returns afterwards, so keep state in the component that renders the `Sheet`. `onHidden` runs once
 * the sheet has closed for good. `header` and `footer` stay fixed while `children` scroll; pass
 * `isScrollable={false}` when `children` is a list.
 *
 * A text field goes in `header` or last in `children`. Focus it in `onShown`: Android opens no
 * keyboard for `autoFocus`, which runs before the modal's window can take focus.
 */
export function Sheet({ isVisible, onClose, onShown, onHidden, ...panelProps }) {
  const styles = useStyles();
  const { isTablet, width, height } = useLayout();
  const duration = useReducedMotion() ? MINIMUM_DURATION_MS : durations.medium;
  const { isPresented, ...modalHandlers } = useSheetPresentation(isVisible, onHidden);

  // The library's own backdrop is an unlabelled element that takes the screen reader's first focus.
  const backdrop = (
    <RepeatTapGuard style={styles.backdrop}>
      <Pressable
        testID="sheet-backdrop"
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={styles.backdropButton}
      />
    </RepeatTapGuard>
  );

  return (
    <Modal
      {...modalHandlers}
      isVisible={isPresented}
      onBackButtonPress={onClose}
      onModalShow={onShown}
      animationIn={isTablet ? 'fadeIn' : 'slideInUp'}
      animationOut={isTablet ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      customBackdrop={backdrop}
      backdropOpacity={opacities.backdrop}
      deviceWidth={width}
      deviceHeight={height}
      useNativeDriver
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      style={styles.modal}
    >
      <SheetPanel onClose={onClose} {...panelProps} />
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  backdropButton: { flex: 1 },
}));
