import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconBadge } from '../../components/common/IconBadge';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { JarWithItems } from '../../components/JarWithItems';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { selectCanAddChild } from '../../store/selectors/children';
import { formatItemCounts } from '../../utils/starterPack';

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
        message={countsText ? `Added ${countsText}.\nYou can change them in Settings.` : undefined}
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
