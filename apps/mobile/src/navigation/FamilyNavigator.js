import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ToastProvider } from '../components/common/ToastProvider';
import { ParentModeGate } from '../components/parentMode/ParentModeGate';
import { ParentModeProvider } from '../components/parentMode/ParentModeProvider';
import { CardEditorScreen } from '../screens/catalog/CardEditorScreen';
import { CardListScreen } from '../screens/catalog/CardListScreen';
import { RewardEditorScreen } from '../screens/catalog/RewardEditorScreen';
import { RewardListScreen } from '../screens/catalog/RewardListScreen';
import { ChildEditorScreen } from '../screens/children/ChildEditorScreen';
import { ChildListScreen } from '../screens/children/ChildListScreen';
import { DeviceEditorScreen } from '../screens/devices/DeviceEditorScreen';
import { DeviceListScreen } from '../screens/devices/DeviceListScreen';
import { InviteScreen } from '../screens/devices/InviteScreen';
import { LeaveFamilyScreen } from '../screens/devices/LeaveFamilyScreen';
import { LostDeviceSheet } from '../screens/devices/LostDeviceSheet';
import { EntryDetailScreen } from '../screens/entry/EntryDetailScreen';
import { PhotoViewerScreen } from '../screens/entry/PhotoViewerScreen';
import { EvidenceCaptureScreen } from '../screens/evidence/EvidenceCaptureScreen';
import { AddPointsScreen } from '../screens/home/AddPointsScreen';
import { JoinScreen } from '../screens/onboarding/JoinScreen';
import { ChangePinScreen } from '../screens/security/ChangePinScreen';
import { ForgotPinScreen } from '../screens/security/ForgotPinScreen';
import { RecoveryCodeScreen } from '../screens/security/RecoveryCodeScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { ReminderScreen } from '../screens/settings/ReminderScreen';
import { StarterPackScreen } from '../screens/starter/StarterPackScreen';
import { InsightsScreen } from '../screens/statement/InsightsScreen';
import { TabNavigator } from './TabNavigator';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createNativeStackNavigator();

function renderParentModeGate({ children }) {
  return <ParentModeGate>{children}</ParentModeGate>;
}

/** Toasts and the PIN prompt live here, so they go when the device leaves the family. */
export function FamilyNavigator() {
  const screenOptions = useStackScreenOptions();

  return (
    <ToastProvider>
      <ParentModeProvider>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="EvidenceCapture" component={EvidenceCaptureScreen} />
          <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ animation: 'fade', gestureEnabled: false }}
          />
          <Stack.Screen name="Insights" component={InsightsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="ForgotPin" component={ForgotPinScreen} />
          <Stack.Screen name="Join" component={JoinScreen} />
          <Stack.Group screenLayout={renderParentModeGate}>
            <Stack.Screen name="AddPoints" component={AddPointsScreen} />
            <Stack.Screen name="CardList" component={CardListScreen} />
            <Stack.Screen name="CardEditor" component={CardEditorScreen} />
            <Stack.Screen name="RewardList" component={RewardListScreen} />
            <Stack.Screen name="RewardEditor" component={RewardEditorScreen} />
            <Stack.Screen name="ChildList" component={ChildListScreen} />
            <Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
            <Stack.Screen name="StarterPack" component={StarterPackScreen} />
            <Stack.Screen name="DeviceList" component={DeviceListScreen} />
            <Stack.Screen name="DeviceEditor" component={DeviceEditorScreen} />
            <Stack.Screen name="Invite" component={InviteScreen} />
            <Stack.Screen name="LeaveFamily" component={LeaveFamilyScreen} />
            <Stack.Screen name="ChangePin" component={ChangePinScreen} />
            <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
            <Stack.Screen name="Reminder" component={ReminderScreen} />
          </Stack.Group>
        </Stack.Navigator>
        <LostDeviceSheet />
      </ParentModeProvider>
    </ToastProvider>
  );
}
