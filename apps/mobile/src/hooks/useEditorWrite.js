import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Closes an editor once its queued write is on disk; after a failure the draft stays open. The
 * screen closes in an effect, so that `isSaved` can first switch off its `DiscardChangesGuard`.
 *
 * @returns {{writeAndClose: (write: () => Promise<unknown>) => Promise<void>, isSaved: boolean,
 *   error: Error | null}}
 */
export function useEditorWrite() {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function writeAndClose(write) {
    setError(null);
    try {
      await write();
      setIsSaved(true);
    } catch (writeError) {
      setError(writeError);
    }
  }

  return { writeAndClose, isSaved, error };
}
