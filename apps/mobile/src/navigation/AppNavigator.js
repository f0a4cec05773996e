import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { SyncNotices } from '../components/sync/SyncNotices';
import { useAppStore } from '../hooks/useAppStore';
import { useTheme } from '../hooks/useTheme';
import { DownloadScreen } from '../screens/onboarding/DownloadScreen';
import { FamilyNavigator } from './FamilyNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';
import { useCaptureRecovery } from './useCaptureRecovery';
import { useInviteNavigation } from './useInviteNavigation';

const CONTENT_BY_STATUS = {
  no_family: OnboardingNavigator,
  downloading: DownloadScreen,
  ready: FamilyNavigator,
};

export function AppNavigator({ inviteLink }) {
  const status = useAppStore(state => state.status);
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  const [mountedStatus, setMountedStatus] = useState(null);
  const isNavigationReady = mountedStatus === status;
  const Content = CONTENT_BY_STATUS[status];

  useInviteNavigation(inviteLink, navigationRef, isNavigationReady);
  useCaptureRecovery(navigationRef, isNavigationReady);

  // The key discards the navigation state when the device joins or leaves a family.
  return (
    <NavigationContainer
      key={status}
      ref={navigationRef}
      theme={theme}
      onReady={() => setMountedStatus(status)}
    >
      <Content />
      <SyncNotices />
    </NavigationContainer>
  );
}

function useNavigationTheme() {
  const { colors, isDark } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark]
  );
}
