import { useMemo, useState } from 'react';

import { ToastContext } from '../../context/ToastContext';
import { getErrorMessage } from '../../utils/errorMessages';
import { createIconKey } from '../../utils/icons';
import { Toast } from './Toast';

const DEFAULT_DURATION_MS = 4000;
const ERROR_ICON = createIconKey('alert-circle');

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const controls = useMemo(() => {
    function showToast(options) {
      setToast(previous => ({ id: (previous?.id ?? 0) + 1, options }));
    }

    return {
      showToast,
      showErrorToast: error => showToast({ icon: ERROR_ICON, message: getErrorMessage(error) }),
      hideToast: () => setToast(null),
    };
  }, []);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <Toast
          key={toast.id}
          durationMs={DEFAULT_DURATION_MS}
          onDismiss={controls.hideToast}
          {...toast.options}
        />
      )}
    </ToastContext>
  );
}
