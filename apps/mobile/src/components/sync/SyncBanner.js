import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { maxFontScales, radii, sizes, spacing } from '../../../styles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { createStylesHook } from '../../hooks/useTheme';
import { selectWaitingChangeCount } from '../../store/selectors/sync';
import { formatCount } from '../../utils/points';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { InvalidCredentialsSheet } from './InvalidCredentialsSheet';

/** Shows while the device cannot sync. It brings its own bottom margin. */
export function SyncBanner() {
  const isOffline = useAppStore(state => state.isOffline);
  const hasInvalidCredentials = useAppStore(state => state.hasInvalidCredentials);
  const hasStorageError = useAppStore(state => state.pullErrorCode === 'storage_failed');

  if (hasInvalidCredentials) return <InvalidCredentialsBanner />;
  if (hasStorageError) return <StorageErrorBanner />;
  return isOffline ? <WaitingChangesBanner /> : null;
}

function WaitingChangesBanner() {
  const styles = useStyles();
  const changeCount = useAppStore(selectWaitingChangeCount);
  const detail =
    changeCount > 0 ? `${formatCount(changeCount, 'change')} waiting` : 'you can keep logging';
  // Every mounted tab has a banner, and only the visible one speaks.
  useAnnouncement(useIsFocused() ? 'Offline' : null);

  return (
    <View accessible style={styles.banner}>
      <BannerContent icon="cloud-offline" color="link" message={`Offline — ${detail}`} />
    </View>
  );
}

function StorageErrorBanner() {
  const styles = useStyles();

  return (
    <View accessible style={[styles.banner, styles.error]}>
      <BannerContent icon="alert-circle" color="fee" message="Not syncing — free up some space" />
    </View>
  );
}

function InvalidCredentialsBanner() {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <PressableScale onPress={() => setIsSheetVisible(true)} style={[styles.banner, styles.error]}>
        <BannerContent icon="alert-circle" color="fee" message="Not syncing — tap to fix" />
      </PressableScale>
      <InvalidCredentialsSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function BannerContent({ icon, color, message }) {
  const styles = useStyles();

  return (
    <>
      <Icon name={icon} size={18} color={color} />
      <AppText
        variant="detail"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.message}
      >
        {message}
      </AppText>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.primaryEdge,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  error: {
    minHeight: sizes.touchTarget,
    borderColor: colors.feeEdge,
    backgroundColor: colors.surface,
  },
  message: { flexShrink: 1 },
}));
