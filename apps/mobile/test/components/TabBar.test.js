import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TabBar } from '../../src/navigation/TabBar';

async function renderTabList(insets = {}) {
  render(
    <TabBar
      state={{ index: 0, routes: [{ key: 'home', name: 'Home' }] }}
      descriptors={{ home: { options: {} } }}
      insets={insets}
    />
  );
  await screen.findByRole('tab');
  return screen.root.find(
    node => node.type === 'View' && node.props.collapsable === false && node.props.role !== 'tab'
  );
}

test("has the role that the platform's screen reader announces as tabs", async () => {
  const { accessibilityRole, role } = (await renderTabList()).props;

  expect(role ?? accessibilityRole).toBe(Platform.select({ ios: 'tabbar', android: 'tablist' }));
});

test('stays clear of a navigation bar at the side of the screen', async () => {
  expect(await renderTabList({ right: 48 })).toHaveStyle({ paddingRight: 48 });
});
