import { selectEntryMedia } from '../store/selectors/entries';
import { getEvidenceStatus } from '../utils/evidence';
import { useAppStore } from './useAppStore';

/**
 * @param {{mediaId: string}} entry
 * @returns {{status: ReturnType<typeof getEvidenceStatus>, type: 'photo' | 'video' | null,
 *   progress: number | null, errorCode: string | null}} `type` is null until the server knows it.
 */
export function useEvidence(entry) {
  const upload = useAppStore(state => state.uploads[entry.mediaId]);
  const media = useAppStore(state => selectEntryMedia(state, entry));

  return {
    status: getEvidenceStatus(upload, media),
    type: upload?.type ?? media?.type ?? null,
    progress: upload?.progress ?? null,
    errorCode: upload?.errorCode ?? null,
  };
}
