import { createRateLimits } from '../../src/middleware/rateLimits.js';
import { createV1Router } from '../../src/routes/v1.js';
import { createServices } from '../../src/services/index.js';
import { setUpApi } from '../support/api.js';
import { createClient } from '../support/client.js';
import { OPERATIONS } from '../support/contract.js';
import { createScenario, takeSnapshot } from '../support/scenario.js';
import { CASES, sendCase } from './cases.js';

const api = setUpApi();
const selectCases = (...levels) => CASES.filter(({ access }) => levels.includes(access));
// Shared by the tests of refusals, each of which checks that it changed nothing.
let scenario;
let foreignScenario;

beforeAll(async () => {
  scenario = await createScenario(api);
  foreignScenario = await createScenario(api);
});

async function expectRefusal(client, testCase, source, expectedCode) {
  const takeSnapshots = () => Promise.all([scenario, foreignScenario].map(takeSnapshot));
  const expectedSnapshots = await takeSnapshots();

  expect(await sendCase(client, testCase, testCase.build(source))).toBe(expectedCode);

  expect(await takeSnapshots()).toEqual(expectedSnapshots);
}

test('the router has exactly the operations of the OpenAPI file', () => {
  const services = createServices({ config: {} });

  const { stack } = createV1Router({ services, rateLimits: createRateLimits(1) });

  const routes = stack.map(
    ({ route }) => `${Object.keys(route.methods)} ${route.path.replace(/:(\w+)/g, '{$1}')}`
  );
  expect(routes.sort()).toEqual(OPERATIONS.map(({ method, path }) => `${method} ${path}`).sort());
});

test('every operation and op declares x-access', () => {
  expect(selectCases('anyone', 'device', 'parent')).toHaveLength(CASES.length);
});

describe('with the least access that it declares', () => {
  test.each(CASES)('$name is accepted', async testCase => {
    const ownScenario = await createScenario(api);
    await testCase.prepare?.(ownScenario);
    if (testCase.access === 'device') await ownScenario.parent.delete('/parent-mode');
    const client = testCase.access === 'anyone' ? createClient(api) : ownScenario.parent;

    expect(await sendCase(client, testCase, testCase.build(ownScenario))).toBe('accepted');
  });
});

describe('without credentials', () => {
  test.each(selectCases('device', 'parent'))('$name is refused', async testCase => {
    await expectRefusal(createClient(api), testCase, scenario, 'invalid_credentials');
  });
});

describe('from a device that was removed while in parent mode', () => {
  test.each(selectCases('device', 'parent'))('$name is refused', async testCase => {
    await expectRefusal(scenario.removedDevice, testCase, scenario, 'device_removed');
  });
});

describe('from a device outside parent mode', () => {
  test.each(selectCases('parent'))('$name is refused', async testCase => {
    await expectRefusal(scenario.lockedDevice, testCase, scenario, 'parent_mode_required');
  });
});

describe('with the ids of another family', () => {
  const foreignCases = CASES.flatMap(testCase =>
    Object.entries(testCase.foreign).map(([part, code]) => ({ ...testCase, part, code }))
  );

  test.each(foreignCases)('$name refuses its $part with $code', async testCase => {
    const source = { ...scenario, [testCase.part]: foreignScenario[testCase.part] };

    await expectRefusal(scenario.parent, testCase, source, testCase.code);
  });

  test.each(selectCases('device', 'parent'))(
    '$name leaves that family unchanged',
    async testCase => {
      const ownScenario = await createScenario(api);
      await testCase.prepare?.(ownScenario);
      // The parts that would be refused stay the caller's own, so that the request gets to write.
      const ownParts = Object.keys(testCase.foreign).map(part => [part, ownScenario[part]]);
      const request = testCase.build({ ...foreignScenario, ...Object.fromEntries(ownParts) });
      const expectedSnapshot = await takeSnapshot(foreignScenario);

      expect(await sendCase(ownScenario.parent, testCase, request)).toBe('accepted');

      expect(await takeSnapshot(foreignScenario)).toEqual(expectedSnapshot);
    }
  );
});
