import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { MAX_VIDEO_DURATION_SECONDS } from '../../config/media';
import { getMediaName } from '../../utils/evidence';
import { SkipButton } from './SkipButton';
import { SnapshotIllustration } from './SnapshotIllustration';

const MODES = {
  photo: {
    icon: 'camera',
    title: 'Show it with a photo',
    message: 'Only your family sees it.',
    actionLabel: 'Take photo',
  },
  video: {
    icon: 'videocam',
    title: 'Show it with a video',
    message: `It can be up to ${MAX_VIDEO_DURATION_SECONDS} seconds long.`,
    actionLabel: 'Record video',
  },
};
const MODE_OPTIONS = Object.keys(MODES).map(type => ({ value: type, label: getMediaName(type) }));

export function ModeStep({ card, capture, type, onTypeChange, children }) {
  const { icon, title, message, actionLabel } = MODES[type];

  const footer = (
    <>
      <ErrorMessage error={capture.error} />
      <SegmentedControl label="Mode" options={MODE_OPTIONS} value={type} onChange={onTypeChange} />
      <Button
        label={actionLabel}
        icon={icon}
        isLoading={capture.isCapturing}
        onPress={() => capture.startCapture(type)}
      />
      <SkipButton capture={capture} />
    </>
  );

  return (
    <Screen title="Add evidence" footer={footer}>
      {children}
      <EmptyState
        illustration={<SnapshotIllustration card={card} badgeIcon={icon} />}
        title={title}
        message={message}
      />
    </Screen>
  );
}
