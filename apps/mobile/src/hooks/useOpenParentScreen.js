import { useNavigation } from '@react-navigation/native';

import { useRequireParentMode } from './useRequireParentMode';

/**
 * @returns {(routeName: string, reason: string) => void} Asks for the PIN before it navigates, so
 *   that a child who cancels stays on the current screen.
 */
export function useOpenParentScreen() {
  const navigation = useNavigation();
  const requireParentMode = useRequireParentMode();

  return function openParentScreen(routeName, reason) {
    requireParentMode(reason).then(isUnlocked => isUnlocked && navigation.navigate(routeName));
  };
}
