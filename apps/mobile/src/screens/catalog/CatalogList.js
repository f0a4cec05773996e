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

  const reorderButton = (
    <IconButton
      icon="swap-vertical"
      label="Reorder"
      onPress={() => setIsSorting(true)}
      size={24}
      color="link"
    />
  );

  const footer =
    items.length < maxCount ? (
      <Button icon="add" label={`Add ${noun}`} onPress={() => type.openEditor(navigation)} />
    ) : (
      <InlineMessage
        message={`A family can have up to ${maxCount} ${noun}s, archived ones included. Edit one, or delete one that was never used.`}
      />
    );

  return (
    <Screen
      title={type.listTitle}
      headerAction={activeItems.length > 1 && reorderButton}
      footer={footer}
      isScrollable={items.length === 0}
    >
      {items.length > 0 ? (
        <CatalogRows type={type} items={items} />
      ) : (
        <EmptyState
          illustration={<JarWithItems items={type.exampleItems} />}
          title={`Add your first ${noun}`}
          message={type.emptyMessage}
        >
          <Button
            icon="sparkles"
            label={`Choose starter ${noun}s`}
            variant="secondary"
            onPress={() => navigation.navigate('StarterPack')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
