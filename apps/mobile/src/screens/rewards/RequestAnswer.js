import { Button } from '../../components/common/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RequestPanel } from './RequestPanel';
import { useRequestActions } from './useRequestActions';

export function RequestAnswer({ request, onCelebrate }) {
  const { child, reward } = request;
  const { dismissAnswer } = useRequestActions();
  const isApproved = request.status === 'approved';
  const nameSuffix = child.name ? `, ${child.name}` : '';
  const message = isApproved
    ? `It's a yes${nameSuffix}!`
    : `Not this time${nameSuffix}. You keep your points.`;
  useAnnouncement(`${reward.title}: ${message}`);

  function acknowledgeAnswer() {
    dismissAnswer(request.id);
    if (isApproved) onCelebrate();
  }

  return (
    <RequestPanel
      reward={reward}
      message={message}
      accessory={
        <Button
          label={isApproved ? 'Hooray!' : 'Got it'}
          variant={isApproved ? 'primary' : 'secondary'}
          isCompact
          onPress={acknowledgeAnswer}
        />
      }
    />
  );
}
