import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../../styles';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectEntry } from '../../store/selectors/entries';
import { SnapshotIllustration } from './SnapshotIllustration';

export function DeniedStep({ card, entryId }) {
  const navigation = useNavigation();
  const { device } = useServices().platformAdapters;
  // False after Undo, and when the PIN prompt for a fee is cancelled.
  const isLogged = useAppStore(state => selectEntry(state, entryId) !== null);
  const outcome = isLogged ? 'was logged without evidence' : "isn't logged";

  return (
    <Screen title="Add evidence" footer={<Button label="Done" onPress={navigation.goBack} />}>
      <View style={styles.content}>
        <EmptyState
          illustration={<SnapshotIllustration card={card} badgeIcon="videocam-off" />}
          title="Camera access is off"
          message={`“${card.title}” ${outcome}.`}
        >
          <Button label="Open device settings" variant="text" onPress={device.openSystemSettings} />
        </EmptyState>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // This step opens together with the entry's Undo toast.
  content: { flexGrow: 1, paddingBottom: sizes.toastClearance },
});
