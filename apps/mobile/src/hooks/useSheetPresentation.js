import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId, useRef } from 'react';
import { Keyboard } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useModalDismissal } from './useModalDismissal';

// iOS presents one modal at a time in a window, so every sheet shares this stack.
const sheetStack = createStore(() => ({ requestedIds: [], presentedId: null }));

function pushSheet(id) {
  sheetStack.setState(({ requestedIds, presentedId }) => ({
    requestedIds: [...requestedIds, id],
    presentedId: presentedId ?? id,
  }));
}

function removeSheet(id) {
  sheetStack.setState(({ requestedIds }) => ({
    requestedIds: requestedIds.filter(requestedId => requestedId !== id),
  }));
}

function releasePresentation(id) {
  const { requestedIds, presentedId } = sheetStack.getState();
  if (presentedId === id) sheetStack.setState({ presentedId: requestedIds.at(-1) ?? null });
}

/**
 * Shows only the most recently requested sheet, and only after the previous modal has closed.
 * A covered sheet returns when the sheet or screen above it closes.
 *
 * @param {boolean} isRequested
 * @param {() => void} [onHidden] Called once the sheet has closed and is no longer requested.
 * @returns {{isPresented: boolean} & ReturnType<typeof useModalDismissal>}
 */
export function useSheetPresentation(isRequested, onHidden) {
  const id = useId();
  const isScreenFocused = useIsFocused();
  const isModalOpen = useRef(false);
  const isCovered = useRef(false);
  const notifyHidden = useEffectEvent(() => onHidden?.());
  const ownsPresentation = useStore(sheetStack, state => state.presentedId === id);
  const isOnTop = useStore(sheetStack, state => state.requestedIds.at(-1) === id);
  const isPresented = ownsPresentation && isOnTop;

  // Android dismisses the modal of a covered screen without an event, and does not restore it.
  useEffect(() => {
    if (!isRequested || !isScreenFocused) return undefined;
    Keyboard.dismiss();
    pushSheet(id);
    return () => removeSheet(id);
  }, [id, isRequested, isScreenFocused]);

  useEffect(() => {
    if (isPresented) isModalOpen.current = true;
    // A modal that was covered before it opened never reports that it closed.
    if (ownsPresentation && !isModalOpen.current) releasePresentation(id);
  }, [id, isPresented, ownsPresentation]);

  useEffect(() => () => releasePresentation(id), [id]);

  // A sheet that its owner closes while it is covered has no modal left to report that.
  useEffect(() => {
    if (isCovered.current && !isRequested) notifyHidden();
    isCovered.current = false;
  }, [isPresented, isRequested]);

  const modalHandlers = useModalDismissal(() => {
    isCovered.current = isRequested;
    isModalOpen.current = false;
    releasePresentation(id);
    if (!isRequested) onHidden?.();
  });

  return { isPresented, ...modalHandlers };
}
