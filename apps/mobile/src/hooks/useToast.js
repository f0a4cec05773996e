import { useContext } from 'react';

import { ToastContext } from '../context/ToastContext';

/**
 * @typedef {object} ToastOptions
 * @property {string} message
 * @property {string} [icon] An emoji or icon key.
 * @property {{label: string, onPress: () => void}} [action] Pressing it also hides the toast.
 * @property {import('react').ReactNode} [footer] A second row.
 * @property {number} [durationMs]
 */

/**
 * One toast shows at a time, below any open sheet: a sheet shows its errors inline instead.
 *
 * @returns {{showToast: (options: ToastOptions) => void, showErrorToast: (error: Error) => void,
 *   hideToast: () => void}} Stable functions.
 */
export function useToast() {
  return useContext(ToastContext);
}
