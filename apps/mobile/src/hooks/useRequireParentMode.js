import { useContext } from 'react';

import { ParentModeContext } from '../context/ParentModeContext';

/**
 * @returns {(reason: string) => Promise<boolean>} A stable function that shows the PIN prompt
 *   unless the device is in parent mode, and resolves to false if the user cancels. `reason`
 *   completes "Enter parent PIN", as in "to settle today's points".
 */
export function useRequireParentMode() {
  return useContext(ParentModeContext);
}
