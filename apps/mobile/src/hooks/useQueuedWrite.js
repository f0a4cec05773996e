import { useRef, useState } from 'react';

/**
 * Tracks a form's queued write. The store shows a write before it is on disk, so `isSaving` is set
 * in the same render, which a TanStack mutation cannot do.
 *
 * @returns {{runWrite: (write: () => Promise<unknown>) => Promise<void>, isSaving: boolean,
 *   isSaved: boolean, error: Error | null}} `runWrite` never rejects, and runs a second `write`
 *   only after the first has failed.
 */
export function useQueuedWrite() {
  const [{ status, error = null }, setState] = useState({ status: 'idle' });
  // A second press can arrive before `status` has rendered.
  const hasStarted = useRef(false);

  async function runWrite(write) {
    if (hasStarted.current) return;

    hasStarted.current = true;
    setState({ status: 'saving' });
    try {
      await write();
      setState({ status: 'saved' });
    } catch (writeError) {
      hasStarted.current = false;
      setState({ status: 'failed', error: writeError });
    }
  }

  return { runWrite, isSaving: status === 'saving', isSaved: status === 'saved', error };
}
