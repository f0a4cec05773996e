import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useServices } from '../../hooks/useServices';

/**
 * The state of the camera adapter's `RecorderView`, which takes the returned `viewProps`.
 *
 * @param {(capture: object) => void} onCapture Called when a recording stops or reaches a limit.
 */
export function useRecorder(onCapture) {
  const { clock, platformAdapters } = useServices();
  const viewRef = useRef(null);
  const [facing, setFacing] = useState('back');
  const [cameraStatus, setCameraStatus] = useState('starting');
  const [startedAt, setStartedAt] = useState(null);
  const microphone = useQuery({
    queryKey: ['microphonePermission'],
    queryFn: platformAdapters.camera.requestMicrophonePermission,
  });
  const recording = useMutation({
    mutationFn: () => viewRef.current.startRecording(),
    onSuccess: capture => onCapture(capture),
    onError: () => setStartedAt(null),
  });
  const isMuted = !microphone.data?.granted;

  return {
    viewProps: {
      ref: viewRef,
      facing,
      isMuted,
      onReady: () => setCameraStatus('ready'),
      onError: () => setCameraStatus('failed'),
    },
    startedAt,
    isRecording: startedAt !== null,
    isReady: cameraStatus === 'ready' && !microphone.isPending,
    isMicrophoneDenied: isMuted && !microphone.isPending,
    hasFailed: recording.isError || cameraStatus === 'failed',

    startRecording() {
      setStartedAt(clock.now());
      recording.mutate();
    },
    stopRecording: () => viewRef.current.stopRecording(),
    switchCamera() {
      setCameraStatus('starting');
      setFacing(facing === 'back' ? 'front' : 'back');
    },
  };
}
