import { startTestDevice } from '../support/createTestDevice';
import { createFamilyWithHistory, readEntryIds } from '../support/history';

describe('a first download that is interrupted after one page', () => {
  // A settled entry takes three revisions of the fake API, so these need two pages.
  const ENTRY_COUNT = 700;

  async function interruptDownload() {
    const days = Array(ENTRY_COUNT).fill('2026-11-05');
    const { server, device, clock } = await createFamilyWithHistory(days);
    const tablet = await startTestDevice({ server, clock });
    tablet.network.intercept('GET /changes', (forwardRequest, { params }) =>
      params.cursor ? { status: 502, data: '' } : forwardRequest()
    );
    await tablet.services.session.joinFamily(await device.services.invites.createInvite());
    await tablet.waitForState(state => state.isOffline);
    tablet.network.removeInterceptors();
    return tablet;
  }

  test('publishes no data', async () => {
    const tablet = await interruptDownload();

    expect(tablet.getState()).toMatchObject({ status: 'downloading', data: { family: null } });
  });

  test('publishes its progress', async () => {
    const tablet = await interruptDownload();

    expect(tablet.getState().downloadProgress).toBeGreaterThan(0);
  });

  test('continues without fetching that page again', async () => {
    const tablet = await interruptDownload();

    await tablet.syncNow();

    const polls = tablet.network.getRequests('GET /changes');
    expect(polls.filter(({ params }) => !params.cursor)).toHaveLength(1);
  });

  test('reports a full disk', async () => {
    const tablet = await interruptDownload();
    tablet.storage.setDiskFull(true);

    await Promise.allSettled([tablet.syncNow()]);

    expect(tablet.getState().pullErrorCode).toBe('storage_failed');
  });

  test('completes after a restart', async () => {
    const tablet = await interruptDownload();

    await tablet.restart();
    await tablet.waitForState(state => state.status === 'ready');

    expect(await readEntryIds(tablet, '2026-11')).toHaveLength(ENTRY_COUNT);
  });
});
