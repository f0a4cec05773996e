import { useReducedMotion } from 'react-native-reanimated';

/** @returns {import('@react-navigation/native-stack').NativeStackNavigationOptions} */
export function useStackScreenOptions() {
  return { headerShown: false, animation: useReducedMotion() ? 'fade' : 'default' };
}
