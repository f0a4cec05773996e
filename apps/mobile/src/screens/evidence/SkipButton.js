import { Button } from '../../components/common/Button';

export function SkipButton({ capture }) {
  return (
    <Button
      label="Skip and log without it"
      variant="text"
      isCompact
      disabled={capture.isCapturing}
      onPress={capture.logWithoutEvidence}
    />
  );
}
