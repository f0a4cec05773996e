import { useRef } from 'react';
import { Platform } from 'react-native';

/**
 * iOS dismisses a modal some time after React has hidden it. A modal that opens in between is never
 * shown, and blocks every touch.
 *
 * @param {() => void} onDismissed Called once another modal can open.
 * @returns {{onShow: () => void, onDismiss: () => void, onModalHide: () => void}} The modal's event
 *   handlers. `onModalHide` is for the moment that its `visible` prop has become false.
 */
export function useModalDismissal(onDismissed) {
  // iOS sends neither event for a modal whose screen is covered by another screen.
  const isAwaitingDismissEvent = useRef(false);

  return {
    onShow() {
      isAwaitingDismissEvent.current = Platform.OS === 'ios';
    },
    onModalHide() {
      if (!isAwaitingDismissEvent.current) onDismissed();
    },
    onDismiss() {
      if (!isAwaitingDismissEvent.current) return;
      isAwaitingDismissEvent.current = false;
      onDismissed();
    },
  };
}
