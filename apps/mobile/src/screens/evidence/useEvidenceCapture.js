import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useLogCard } from '../../hooks/useLogCard';
import { useServices } from '../../hooks/useServices';
import { AppError } from '../../services/AppError';

const CAMERA_ERROR = { code: 'camera_failed' };

/**
 * Leads from a long-press to at most one entry. `step` is `choosing` (a mode, or what to do with
 * `evidence`), `recording` or `denied`.
 *
 * @param {{card: object, childId: string, recoveredDraft?: object}} options
 */
export function useEvidenceCapture({ card, childId, recoveredDraft }) {
  const navigation = useNavigation();
  const { media, platformAdapters } = useServices();
  const { camera, crypto } = platformAdapters;
  const logCard = useLogCard();
  const [entryId] = useState(() => recoveredDraft?.entryId ?? crypto.createUuid());
  const [evidence, setEvidence] = useState(recoveredDraft?.evidence ?? null);
  const [step, setStep] = useState('choosing');
  const cameraTask = useMutation({ mutationFn: runTask => runTask() });

  async function checkPermission() {
    const { granted } = await camera.requestPermission();
    if (!granted && navigation.isFocused()) {
      setStep('denied');
      await logCard({ card, childId, entryId });
    }
    return granted;
  }

  async function attachCapture(capture) {
    if (capture) setEvidence(await media.attachCapture(capture));
  }

  async function openCamera(type) {
    if (!(await checkPermission())) return;

    await media.openDraft({ entryId, cardId: card.id, childId, evidence });
    if (type === 'video' && camera.RecorderView) {
      setStep('recording');
    } else {
      await attachCapture(await camera.launchCamera(type));
    }
  }

  function finishRecording(capture) {
    setStep('choosing');
    cameraTask.mutate(() => attachCapture(capture));
  }

  async function logEntry(mediaId) {
    const isLogged = await logCard({ card, childId, entryId, mediaId });
    if (isLogged && navigation.isFocused()) navigation.goBack();
  }

  const { mutate: checkInitialPermission } = useMutation({ mutationFn: checkPermission });
  useEffect(() => {
    if (!recoveredDraft) checkInitialPermission();
  }, [checkInitialPermission, recoveredDraft]);

  // Not on unmount: the draft has to survive Android recreating the activity.
  useEffect(() => navigation.addListener('beforeRemove', media.closeDraft), [media, navigation]);

  const { error, isPending } = cameraTask;
  return {
    step,
    entryId,
    evidence,
    isCapturing: isPending,
    error: !error || error instanceof AppError ? error : CAMERA_ERROR,
    startCapture: type => cameraTask.mutate(() => openCamera(type)),
    finishRecording,
    logWithEvidence: () => logEntry(evidence.id),
    logWithoutEvidence: () => logEntry(),
  };
}
