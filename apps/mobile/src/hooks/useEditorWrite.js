import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useQueuedWrite } from './useQueuedWrite';

/**
 * Closes an editor once its queued write is on disk; after a failure the draft stays open. The
 * screen closes in an effect, so that `isSaved` can first switch off its `DiscardChangesGuard`.
 *
 * @returns {{writeAndClose: (write: () => Promise<unknown>) => Promise<void>, isSaving: boolean,
 *   isSaved: boolean, error: Error | null}}
 */
export function useEditorWrite() {
  const navigation = useNavigation();
  const { runWrite, isSaving, isSaved, error } = useQueuedWrite();

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return { writeAndClose: runWrite, isSaving, isSaved, error };
}
