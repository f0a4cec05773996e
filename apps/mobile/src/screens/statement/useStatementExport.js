import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { createIconKey } from '../../utils/icons';

/** @returns {{startExport: () => void, isExporting: boolean, progress: number}} */
export function useStatementExport() {
  const { statementExport } = useServices();
  const { showToast } = useToast();
  const [progress, setProgress] = useState(0);
  // A second press can arrive before `isPending` has rendered.
  const isRunning = useRef(false);

  const { mutate, isPending } = useMutation({
    mutationFn: () => statementExport.shareStatement(setProgress),
    onError: () =>
      showToast({
        icon: createIconKey('alert-circle'),
        message: "Couldn't export the statement. Check this device has free space and try again.",
      }),
    onSettled: () => {
      isRunning.current = false;
    },
  });

  function startExport() {
    if (!isRunning.current) {
      isRunning.current = true;
      setProgress(0);
      mutate();
    }
  }

  return { startExport, isExporting: isPending, progress };
}
