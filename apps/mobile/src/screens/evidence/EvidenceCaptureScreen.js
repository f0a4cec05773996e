import { useState } from 'react';

import { InlineMessage } from '../../components/common/InlineMessage';
import { useAppStore } from '../../hooks/useAppStore';
import { CardSummary } from './CardSummary';
import { DeniedStep } from './DeniedStep';
import { ModeStep } from './ModeStep';
import { PreviewStep } from './PreviewStep';
import { RecordingStep } from './RecordingStep';
import { useEvidenceCapture } from './useEvidenceCapture';

export function EvidenceCaptureScreen({ route }) {
  const { cardId, childId, recoveredDraft } = route.params;
  const currentCard = useAppStore(state => state.data.cards[cardId]);
  // Like a tap, a long-press logs the card as it was when pressed.
  const [card] = useState(currentCard);
  const [type, setType] = useState('photo');
  const capture = useEvidenceCapture({ card, childId, recoveredDraft });

  if (capture.step === 'denied') return <DeniedStep card={card} entryId={capture.entryId} />;
  if (capture.step === 'recording') return <RecordingStep onFinish={capture.finishRecording} />;

  const summary = (
    <>
      <CardSummary card={card} childId={childId} />
      {recoveredDraft && <InlineMessage message="Kudojar closed before this was logged." />}
    </>
  );

  return capture.evidence ? (
    <PreviewStep capture={capture}>{summary}</PreviewStep>
  ) : (
    <ModeStep card={card} capture={capture} type={type} onTypeChange={setType}>
      {summary}
    </ModeStep>
  );
}
