import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, radii, sizes, spacing } from '../../../styles';
import { useLayout } from '../../hooks/useLayout';
import { useSheetPresentation } from '../../hooks/useSheetPresentation';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

// react-native-modal replaces a duration of 0 with its default.
const MINIMUM_DURATION_MS = 1;

/**
 * A bottom sheet on a phone and a centred dialog on a tablet; the only user of react-native-modal.
 *
 * Another sheet may open at any time: this one then closes, unmounts its children and returns
 * afterwards, so keep state in the component that renders the `Sheet`. `onHidden` runs once the
 * sheet has closed for good. `header` and `footer` stay fixed while `children` scroll; pass
 * `isScrollable={false}` when `children` is a list.
 */
export function Sheet({
  label,
  isVisible,
  onClose,
  onHidden,
  header,
  footer,
  isScrollable = true,
  children,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isTablet, width, height } = useLayout();
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? MINIMUM_DURATION_MS : durations.medium;
  const { isPresented, handleModalHide } = useSheetPresentation(isVisible);
  const bottomInset = insets.bottom + spacing.base;

  const isCovered = useRef(false);
  const notifyHidden = useEffectEvent(() => onHidden?.());

  // A sheet that its owner closes while it is covered has no modal left to report that.
  useEffect(() => {
    if (isCovered.current && !isVisible) {
      notifyHidden();
    }
    isCovered.current = false;
  }, [isPresented, isVisible]);

  function handleHide() {
    isCovered.current = isVisible;
    handleModalHide();
    if (!isVisible) onHidden?.();
  }

  return (
    <Modal
      isVisible={isPresented}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={handleHide}
      animationIn={isTablet ? 'fadeIn' : 'slideInUp'}
      animationOut={isTablet ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropColor={colors.backdrop}
      backdropOpacity={0.6}
      deviceWidth={width}
      deviceHeight={height}
      useNativeDriver
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.frame, isTablet && styles.centered, { paddingTop: insets.top + spacing.sm }]}
      >
        <View
          role="group"
          aria-label={label}
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isTablet && styles.dialog,
            isTablet ? { marginBottom: bottomInset } : { paddingBottom: bottomInset },
          ]}
        >
          {!isTablet && <View style={styles.handle} />}
          {header && <View style={styles.header}>{header}</View>}
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  modal: { margin: 0 },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  dialog: {
    maxWidth: sizes.sheetMaxWidth,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
    borderRadius: radii.panel,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.md,
    marginBottom: spacing.base,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.base, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.base, paddingHorizontal: spacing.lg },
}));
