import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { InlineMessage } from '../../components/common/InlineMessage';
import { Screen } from '../../components/common/Screen';
import { JarWithItems } from '../../components/JarWithItems';
import { useAppStore } from '../../hooks/useAppStore';
import { CatalogRows } from './CatalogRows';
import { CatalogSorter } from './CatalogSorter';

/** The list screen of a catalog `type`. */
export function CatalogList({ type }) {
  const navigation = useNavigation();
  const items = useAppStore(type.selectItems);
  const [isSorting, setIsSorting] = useState(false);
  const activeItems = items.filter(item => !item.archived);
  const { noun, maxCount } = type;

  if (isSorting) {
    return <CatalogSorter type={type} items={activeItems} onDone={() => setIsSorting(false)} />;
  }

  const addButton = (
    <Button icon="add" label={`Add ${noun}`} onPress={() => type.openEditor(navigation)} />
  );

  if (items.length === 0) {
    return (
      <Screen title={type.listTitle}>
        <EmptyState
          illustration={<JarWithItems items={type.exampleItems} />}
          title={`Add your first ${noun}`}
          message={type.emptyMessage}
        >
          {addButton}
          <Button
            label={`Choose starter ${noun}s`}
            variant="secondary"
            onPress={() => navigation.navigate('StarterPack')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const reorderButton = (
    <IconButton
      icon="swap-vertical"
      label="Reorder"
      onPress={() => setIsSorting(true)}
      size={24}
      color="link"
    />
  );

  const limitMessage = (
    <InlineMessage
      message={`A family can have up to ${maxCount} ${noun}s, archived ones included. Delete an unused one to add more.`}
    />
  );

  return (
    <Screen
      title={type.listTitle}
      headerAction={activeItems.length > 1 && reorderButton}
      footer={items.length < maxCount ? addButton : limitMessage}
      isScrollable={false}
    >
      <CatalogRows type={type} items={items} />
    </Screen>
  );
}
