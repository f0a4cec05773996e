import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../styles';
import { ChildAvatar } from '../../components/ChildAvatar';
import { Button } from '../../components/common/Button';
import { InlineMessage } from '../../components/common/InlineMessage';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { RestoreButton } from '../../components/RestoreButton';
import { MAX_CHILD_COUNT } from '../../config/limits';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import {
  selectActiveChildren,
  selectAllChildren,
  selectCanAddChild,
} from '../../store/selectors/children';
import { getChildName } from '../../utils/children';
import { formatCount } from '../../utils/points';
import { FamilyHeader } from './FamilyHeader';

export function ChildListScreen({ navigation }) {
  const allChildren = useAppStore(selectAllChildren);
  const activeChildren = useAppStore(selectActiveChildren);
  const canAddChild = useAppStore(selectCanAddChild);
  const archivedChildren = allChildren.filter(child => child.archived);

  const openEditor = childId => navigation.navigate('ChildEditor', { childId });
  const renderRow = child => (
    <ChildRow key={child.id} child={child} onPress={() => openEditor(child.id)} />
  );

  const footer = canAddChild ? (
    <Button icon="add" label="Add child" onPress={() => openEditor()} />
  ) : (
    <InlineMessage
      message={`A family can have up to ${MAX_CHILD_COUNT} children, archived ones included.`}
    />
  );

  return (
    <Screen
      title="Children"
      aside={<FamilyHeader familyChildren={activeChildren} />}
      footer={footer}
    >
      <View style={styles.groups}>
        <ListGroup>{activeChildren.map(renderRow)}</ListGroup>
        {archivedChildren.length > 0 && (
          <ListGroup title="Archived">{archivedChildren.map(renderRow)}</ListGroup>
        )}
      </View>
    </Screen>
  );
}

function ChildRow({ child, onPress }) {
  const { saveChild } = useServices().children;
  const name = getChildName(child);
  const balance = formatCount(child.balance, 'point');

  const archivedProps = {
    trailing: false,
    accessory: (
      <RestoreButton
        name={name}
        icon={child.icon}
        onRestore={() => saveChild({ id: child.id, archived: false })}
      />
    ),
  };

  return (
    <ListRow
      aria-label={`${name}, ${balance}`}
      title={name}
      subtitle={balance}
      value={child.name ? undefined : 'Add a name'}
      leading={<ChildAvatar child={child} size={48} />}
      onPress={onPress}
      {...(child.archived && archivedProps)}
    />
  );
}

const styles = StyleSheet.create({
  // `Screen` adds the rest of the clearance.
  groups: { gap: spacing.base, paddingBottom: sizes.toastClearance - spacing.base },
});
