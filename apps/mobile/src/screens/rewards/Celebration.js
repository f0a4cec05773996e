import * as Haptics from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSheetPresentation } from '../../hooks/useSheetPresentation';
import { CelebrationContent } from './CelebrationContent';

const DURATION_MS = 3000;

/**
 * Covers the screen after a redemption, until a tap, hardware back or DURATION_MS. `onHidden` runs
 * once it has closed. Under Reduce Motion nothing in it moves.
 */
export function Celebration({ child, reward, onHidden }) {
  const isMotionReduced = useReducedMotion();
  const [isVisible, setIsVisible] = useState(true);
  const { isPresented, onShow, onDismiss, onModalHide } = useSheetPresentation(isVisible, onHidden);
  const notifyModalHide = useEffectEvent(onModalHide);
  const closeModal = () => setIsVisible(false);

  useEffect(() => {
    if (!isPresented) return undefined;
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    const timer = setTimeout(() => setIsVisible(false), DURATION_MS);
    return () => {
      clearTimeout(timer);
      // Unlike react-native-modal, React Native's `Modal` has no `onModalHide` event.
      notifyModalHide();
    };
  }, [isPresented]);

  return (
    <Modal
      visible={isPresented}
      transparent
      animationType={isMotionReduced ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={onShow}
      onDismiss={onDismiss}
      onRequestClose={closeModal}
    >
      <StatusBar style="dark" />
      <CelebrationContent child={child} reward={reward} onClose={closeModal} />
    </Modal>
  );
}
