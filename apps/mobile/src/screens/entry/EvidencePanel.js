import { StyleSheet, View } from 'react-native';

import { radii } from '../../../styles';
import { Panel } from '../../components/common/Panel';
import { useAppStore } from '../../hooks/useAppStore';
import { useEvidence } from '../../hooks/useEvidence';
import { getMediaName, isEvidenceViewable } from '../../utils/evidence';
import { EvidenceNotice } from './EvidenceNotice';
import { EvidenceViewer } from './EvidenceViewer';
import { UploadStatus } from './UploadStatus';

export function EvidencePanel({ entry }) {
  const { mediaId, deviceId, titleSnapshot } = entry;
  const { status, type, progress, errorCode } = useEvidence(entry);

  return (
    <Panel isPadded={false}>
      {isEvidenceViewable(status) ? (
        <View style={styles.clip}>
          <EvidenceViewer mediaId={mediaId} type={type} title={titleSnapshot} />
          {status !== 'ready' && (
            <UploadStatus mediaId={mediaId} progress={progress} errorCode={errorCode} />
          )}
        </View>
      ) : (
        <MissingEvidence status={status} type={type} deviceId={deviceId} />
      )}
    </Panel>
  );
}

function MissingEvidence({ status, type, deviceId }) {
  const { label, removed } = useAppStore(state => state.data.devices[deviceId]);

  if (status === 'waiting' && !removed) {
    return (
      <EvidenceNotice
        icon="hourglass"
        title={`${getMediaName(type)} on its way`}
        message={`Waiting for ${label} to send it.`}
      />
    );
  }

  const explanation = removed ? `${label} has left the family.` : `Retry it on ${label}.`;
  return (
    <EvidenceNotice
      icon="cloud-offline"
      title={`${getMediaName(type)} not uploaded`}
      message={`${explanation}\nThe points still count.`}
    />
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', borderRadius: radii.card },
});
