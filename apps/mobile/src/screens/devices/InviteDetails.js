import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CopyButton } from '../../components/common/CopyButton';
import { InlineMessage } from '../../components/common/InlineMessage';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { useToast } from '../../hooks/useToast';
import { selectActiveDevices } from '../../store/selectors/family';
import { InviteQrPanel } from './InviteQrPanel';

export function InviteDetails({ url, remainingMinutes, onRenew }) {
  const { sharing } = useServices().platformAdapters;
  const { isTablet, isShort, hasLargeText } = useLayout();
  const { showErrorToast } = useToast();
  const share = useSubmission({
    mutationFn: () => sharing.shareText(`Join our family on Kudojar: ${url}`),
    onError: showErrorToast,
  });

  // A QR code that is partly off the screen cannot be scanned.
  const isQrCodeFirst = isShort && hasLargeText;
  const intro = (
    <ScreenIntro
      title="Add a phone or tablet"
      message="On the other device, open Kudojar, tap Join&nbsp;family and scan this code."
    />
  );

  return (
    <View style={[styles.column, isTablet && styles.centered]}>
      {!isQrCodeFirst && intro}
      <InviteQrPanel url={url} remainingMinutes={remainingMinutes} />
      <JoinedDeviceMessage />
      {isQrCodeFirst && intro}
      <View style={styles.actions}>
        <Button label="Share link" icon="share-outline" onPress={share.submit} />
        <CopyButton label="Copy link" text={url} successMessage="Link copied" />
        <View>
          <Button label="Make a new invite" variant="text" onPress={onRenew} />
          <AppText variant="detail" color="textMuted" align="center" style={styles.caption}>
            This one will stop working.
          </AppText>
        </View>
      </View>
    </View>
  );
}

/** Names the latest device that joined while the invite was on screen. */
function JoinedDeviceMessage() {
  const devices = useAppStore(selectActiveDevices);
  const [initialIds] = useState(() => devices.map(device => device.id));
  const joinedDevice = devices.filter(device => !initialIds.includes(device.id)).at(-1);
  const message = joinedDevice && `${joinedDevice.label} has joined your family.`;
  useAnnouncement(message);

  return <InlineMessage variant="success" message={message} />;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.sheetMaxWidth, alignSelf: 'center', gap: spacing.base },
  centered: { flexGrow: 1, justifyContent: 'center' },
  actions: { gap: spacing.md, paddingTop: spacing.xs },
  caption: { marginTop: -spacing.sm, pointerEvents: 'none' },
});
