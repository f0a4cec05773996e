import { StyleSheet, View } from 'react-native';

import { entryKindColors, sizes, spacing } from '../../../styles';
import { ListGroup } from '../../components/common/ListGroup';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useLocaleSettings } from '../../hooks/useLocaleSettings';
import { selectActiveCards, selectActiveRewards } from '../../store/selectors/catalog';
import { selectActiveChildren } from '../../store/selectors/children';
import { selectActiveDevices, selectFamily } from '../../store/selectors/family';
import { formatTimeOfDay } from '../../utils/reminderTime';
import { AboutRow, SettingsRow } from './SettingsRow';
import { useSavedReminder } from './useSavedReminder';

export function SettingsMenu() {
  const { isTablet } = useLayout();
  const columnStyle = [styles.groups, isTablet && styles.column];
  const { timeFormat } = useLocaleSettings();
  const cardCount = useAppStore(state => selectActiveCards(state).length);
  const rewardCount = useAppStore(state => selectActiveRewards(state).length);
  const childCount = useAppStore(state => selectActiveChildren(state).length);
  const deviceCount = useAppStore(state => selectActiveDevices(state).length);
  const hasRecoveryCode = useAppStore(state => selectFamily(state)?.hasRecoveryCode);
  const { reminder } = useSavedReminder();

  return (
    <View style={[styles.menu, isTablet ? styles.columns : styles.groups]}>
      <View style={columnStyle}>
        <ListGroup title="Points">
          <SettingsRow
            icon="albums"
            colors={entryKindColors.deposit}
            title="Cards"
            description="Habits and fees"
            value={cardCount}
            routeName="CardList"
          />
          <SettingsRow
            icon="gift"
            colors={entryKindColors.redemption}
            title="Rewards"
            description="Treats to save for"
            value={rewardCount}
            routeName="RewardList"
          />
          <SettingsRow
            icon="sparkles"
            title="Starter cards"
            description="Ideas for every age"
            routeName="StarterPack"
          />
        </ListGroup>
        <ListGroup title="Family">
          <SettingsRow
            icon="happy"
            title="Children"
            description="Names and pictures"
            value={childCount}
            routeName="ChildList"
          />
          <SettingsRow
            icon="phone-portrait"
            title="Devices"
            description="Phones and tablets"
            value={deviceCount}
            routeName="DeviceList"
          />
          <SettingsRow
            icon="qr-code"
            title="Invite"
            description="Add another device"
            routeName="Invite"
          />
        </ListGroup>
      </View>
      <View style={columnStyle}>
        <ListGroup title="Security">
          <SettingsRow
            icon="keypad"
            title="Change PIN"
            description="Choose four new digits"
            routeName="ChangePin"
          />
          <SettingsRow
            icon="key"
            title="Recovery code"
            description="For a forgotten PIN"
            value={hasRecoveryCode ? 'Saved' : 'Not saved yet'}
            routeName="RecoveryCode"
          />
        </ListGroup>
        <ListGroup title="This device">
          <SettingsRow
            icon="notifications"
            title="Reminder"
            description="A nudge to settle the day"
            value={reminder.isEnabled ? formatTimeOfDay(reminder.time, timeFormat) : 'Off'}
            routeName="Reminder"
          />
          <AboutRow />
        </ListGroup>
        <ListGroup>
          <SettingsRow
            icon="log-out"
            colors={entryKindColors.fee}
            title="Leave family"
            description="Clears this device"
            routeName="LeaveFamily"
          />
        </ListGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // `TabScreen` adds the rest of the clearance.
  menu: { paddingBottom: sizes.toastClearance - spacing.xl },
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
  groups: { gap: spacing.base },
});
