import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';

import { advanceTime } from './time';

/** Lets one sheet close and the next one open. Needs fake timers. */
export async function finishSheetAnimations() {
  await advanceTime(1000);
  await advanceTime(1000);
}

/** @param {import('react').ReactElement} element Contains a `Sheet`, which is open on return. */
export async function renderSheet(element) {
  render(element, { wrapper: NavigationContainer });
  await finishSheetAnimations();
}
