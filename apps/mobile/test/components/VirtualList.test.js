import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from '../../src/components/common/VirtualList';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 60 } } };

const renderItem = ({ item }) => <Text>{item}</Text>;

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores a layout event that arrives after its row was removed', () => {
  jest.useFakeTimers();
  render(<VirtualList data={['first', 'second']} renderItem={renderItem} />);
  const handleLayout = findLayoutHandler(screen.getByText('second'));

  screen.rerender(<VirtualList data={['first']} renderItem={renderItem} />);

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
