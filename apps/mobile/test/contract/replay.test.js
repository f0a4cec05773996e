import { selectActiveChildren } from '../../src/store/selectors/children';
import { getLogIds, TEST_PIN } from '../support/createTestFamily';
import { buildChild } from '../support/rowFactories';
import { SERVERS } from './servers';

const blockPushes = device =>
  device.network.intercept('POST /ops', () => ({ status: 502, data: '' }));

describe.each(SERVERS)('a waiting op that %s will refuse', (_name, createFamily) => {
  async function createUnlockedDevices(options) {
    const family = await createFamily(options);
    const tablet = await family.joinDevice();
    await tablet.services.parentMode.unlock(TEST_PIN);
    return { ...family, tablet };
  }

  test('does not archive the last active child', async () => {
    const { device, tablet, children } = await createUnlockedDevices({ children: [{}, {}] });
    blockPushes(tablet);
    await tablet.services.children.saveChild({ id: children[1].id, archived: true });
    await device.services.children.saveChild({ id: children[0].id, archived: true });
    await device.syncNow();

    await tablet.services.sync.refresh();

    expect(selectActiveChildren(tablet.getState())).toMatchObject([{ id: children[1].id }]);
  });

  test('does not show an entry of a child whose creation was refused', async () => {
    const { device, tablet, logCard } = await createUnlockedDevices({ cards: [{}] });
    tablet.platformAdapters.lifecycle.setForeground(false);
    await device.services.parentMode.changePin({ currentPin: TEST_PIN, pin: '5678' });
    const childId = await tablet.services.children.saveChild(buildChild());
    await tablet.services.sync.flush();
    blockPushes(tablet);
    await logCard(tablet, { childId });

    await tablet.services.sync.refresh();

    expect(getLogIds(tablet)).toEqual([]);
  });
});
