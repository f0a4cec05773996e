import { VirtualList } from '../common/VirtualList';
import { IconCell } from './IconCell';
import { useIconColumnCount } from './useIconColumnCount';

/** A scrolling grid for hundreds of `options`. */
export function VirtualIconGrid({ options, selectedIcon, onSelect }) {
  const columnCount = useIconColumnCount();

  return (
    <VirtualList
      data={options}
      numColumns={columnCount}
      keyExtractor={option => option.icon}
      renderItem={({ item }) => (
        <IconCell option={item} isSelected={item.icon === selectedIcon} onSelect={onSelect} />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
