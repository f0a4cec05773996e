import { randomUUID } from 'node:crypto';

import {
  buildCard,
  buildChanges,
  buildChild,
  buildDevice,
  buildEntry,
  buildFamily,
  buildMedia,
  buildOp,
  buildReward,
  buildRewardRequest,
  buildSettlement,
} from '../support/rowFactories';
import { SERVERS } from './servers';

const getFieldNames = row => Object.keys(row).sort();

describe.each(SERVERS)('GET /changes on %s', (_name, createFamily) => {
  describe('fields', () => {
    let changes;

    beforeAll(async () => {
      const family = await createFamily({ balance: 10, cards: [{}], rewards: [{}] });
      const { api, rewardRequests } = family.device.services;
      const mediaId = randomUUID();
      const entryId = await family.logCard(family.device, { mediaId });
      await rewardRequests.createRequest({
        childId: family.child.id,
        rewardId: family.rewards[0].id,
      });
      await family.device.syncNow();
      await api.createMedia({ id: mediaId, entryId, type: 'photo', sizeBytes: 10 });
      changes = await api.getChanges({});
    });

    test('the response has those of its factory', () => {
      expect(getFieldNames(changes)).toEqual(getFieldNames(buildChanges()));
    });

    test.each([
      ['family', buildFamily],
      ['children', buildChild],
      ['devices', buildDevice],
      ['cards', buildCard],
      ['rewards', buildReward],
      ['entries', buildEntry],
      ['settlements', buildSettlement],
      ['media', buildMedia],
      ['rewardRequests', buildRewardRequest],
    ])('a row of %s has those of its factory', (tableName, buildRow) => {
      const [row] = [changes[tableName]].flat();

      expect(getFieldNames(row)).toEqual(getFieldNames(buildRow()));
    });
  });

  test('a current cursor returns no rows and the same lastProcessedOpId', async () => {
    const { api } = (await createFamily({ cards: [{}] })).device.services;
    const { cursor, lastProcessedOpId } = await api.getChanges({});

    expect(await api.getChanges({ cursor })).toEqual(buildChanges({ cursor, lastProcessedOpId }));
  });

  test('a waiting poll is answered with the rows that a commit changed', async () => {
    const { device, logCard } = await createFamily({ balance: 10, cards: [{}] });
    const { cursor } = await device.services.api.getChanges({});
    const poll = device.services.api.getChanges({ cursor, timeoutSeconds: 25 });

    const entryId = await logCard();

    expect((await poll).entries).toMatchObject([{ id: entryId, status: 'today' }]);
  });

  test('a rejected op moves lastProcessedOpId', async () => {
    const { api } = (await createFamily()).device.services;
    const { cursor } = await api.getChanges({});
    const op = buildOp('entry.undo', { id: randomUUID() });

    await api.pushOps({ ops: [op] });

    expect(await api.getChanges({ cursor })).toMatchObject({ lastProcessedOpId: op.opId });
  });

  test('a repeated op does not move lastProcessedOpId back', async () => {
    const { api } = (await createFamily()).device.services;
    const ops = [1, 2].map(() => buildOp('entry.undo', { id: randomUUID() }));
    await api.pushOps({ ops });

    await api.pushOps({ ops: [ops[0]] });

    expect(await api.getChanges({})).toMatchObject({ lastProcessedOpId: ops[1].opId });
  });

  test('an unknown cursor is invalid', async () => {
    const { api } = (await createFamily()).device.services;

    await expect(api.getChanges({ cursor: 'unknown' })).rejects.toThrow('cursor_invalid');
  });
});
