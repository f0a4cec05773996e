import { Button } from '../../components/common/Button';
import { useAppStore } from '../../hooks/useAppStore';
import { EvidenceNotice } from './EvidenceNotice';

export function EvidenceLoadFailure({ type, onRetry }) {
  const isOffline = useAppStore(state => state.isOffline);

  return isOffline ? (
    <EvidenceNotice
      icon="cloud-offline"
      title="Needs connection"
      message={`The ${type} opens when you're back online.`}
    />
  ) : (
    <EvidenceNotice icon="alert-circle" title={`Couldn't open the ${type}`}>
      <Button label="Try again" variant="secondary" isCompact onPress={onRetry} />
    </EvidenceNotice>
  );
}
