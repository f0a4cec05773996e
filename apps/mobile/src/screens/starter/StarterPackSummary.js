import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconBadge } from '../../components/common/IconBadge';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ItemIcon } from '../../components/ItemIcon';
import { Jar } from '../../components/Jar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { selectCanAddChild } from '../../store/selectors/children';
import { getItemKind } from '../../utils/catalogItems';
import { formatItemCounts } from '../../utils/starterPack';

const ICON_POSITIONS = [
  { top: 12, left: 8, transform: [{ rotate: '-12deg' }] },
  { top: 4, right: 12, transform: [{ rotate: '10deg' }] },
  { bottom: 12, left: 0, transform: [{ rotate: '8deg' }] },
  { bottom: 20, right: 0, transform: [{ rotate: '-8deg' }] },
];

export function StarterPackSummary({ childName, cards, rewards, onAddChild }) {
  const navigation = useNavigation();
  const canAddChild = useAppStore(selectCanAddChild);
  const title = childName ? `${childName}'s jar is ready` : 'The jar is ready';
  const countsText = formatItemCounts(cards.length, rewards.length);
  useAnnouncement(title);

  return (
    <Screen
      title="Starter cards"
      footer={
        <Button
          label="Start logging"
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      }
    >
      <EmptyState
        illustration={<JarWithItems items={[...cards, ...rewards]} />}
        title={title}
        message={
          countsText ? `Added ${countsText}. You can change any of them in Settings.` : undefined
        }
      />
      <ListGroup title="While you're here">
        {canAddChild && (
          <ListRow
            title="Add another child"
            subtitle="With a jar of their own"
            leading={<IconBadge name="happy" />}
            onPress={onAddChild}
          />
        )}
        <ListRow
          title="Add another device"
          subtitle="A partner's phone or the family tablet"
          leading={<IconBadge name="qr-code" />}
          onPress={() => navigation.navigate('Invite')}
        />
      </ListGroup>
    </Screen>
  );
}

function JarWithItems({ items }) {
  return (
    <View aria-hidden style={styles.illustration}>
      <Jar width={120} fillRatio={0} pendingFillRatio={0.5} />
      {items.slice(0, ICON_POSITIONS.length).map((item, index) => (
        <View key={item.title} style={[styles.icon, ICON_POSITIONS[index]]}>
          <ItemIcon icon={item.icon} kind={getItemKind(item)} size={52} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 264, alignItems: 'center', marginBottom: spacing.sm },
  icon: { position: 'absolute' },
});
