import fc from 'fast-check';
import { setUpApi } from '../support/api.js';
import { createScenario, takeSnapshot } from '../support/scenario.js';
import { CASES, sendCase } from './cases.js';

const PROPERTY_SETTINGS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 40),
  // Shrinking would replay requests against a family that earlier runs have changed.
  endOnFailure: true,
};

const BOUNDARY_NUMBERS = [
  0,
  1,
  1.5,
  32,
  100,
  840,
  841,
  999,
  1000,
  99_999,
  100_000,
  2 ** 31,
  2 ** 53,
  1e308,
];
const BOUNDARY_LENGTHS = [20, 21, 30, 31, 40, 41, 64, 65, 140, 141];
const BOUNDARY_STRINGS = [
  '',
  ' \n',
  'a\0b',
  '\ud800',
  '\u200b',
  '__proto__',
  `'); --"\\{$1}`,
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  'urn:uuid:00000000-0000-4000-8000-000000000000',
  ...BOUNDARY_LENGTHS.map(length => '🦊'.repeat(length)),
];
const BOUNDARY_DAYS = ['0000-01-01', '1900-01-01', '2026-02-31', '2028-02-29', '9999-12-31'];
const BOUNDARY_TIMES = ['', 'T00:00:00Z', 'T23:59:59.999Z', 'T23:59:60Z', 'T12:00:00+23:59'];

const numbers = fc.constantFrom(...BOUNDARY_NUMBERS.flatMap(number => [number, -number]));
const strings = fc.oneof(fc.constantFrom(...BOUNDARY_STRINGS), fc.string({ unit: 'binary' }));
const dates = fc.constantFrom(
  ...BOUNDARY_DAYS.flatMap(day => BOUNDARY_TIMES.map(time => day + time))
);
const files = fc.uint8Array({ maxLength: 3000 }).map(bytes => Buffer.from(bytes));
const anyValues = fc.oneof(
  fc.constantFrom(undefined, null),
  fc.jsonValue({ maxDepth: 2 }),
  numbers,
  strings
);

/** Half of the replacements have the type of `value`, so that they get past the type check. */
function getReplacements(value, [section]) {
  if (Buffer.isBuffer(value)) return files;
  if (section !== 'body') {
    return fc.oneof(numbers.map(String), strings).map(text => text.toWellFormed());
  }
  if (typeof value === 'number') return fc.oneof(numbers, anyValues);
  return fc.oneof(/^\d{4}-\d\d-/.test(value) ? dates : strings, anyValues);
}

/** Lists an arbitrary `{path, replacement}` for every value nested in `container`. */
function listMutations(container, parentPath = []) {
  return Object.entries(container).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    const mutation = getReplacements(value, path).map(replacement => ({ path, replacement }));
    if (value === null || typeof value !== 'object' || Buffer.isBuffer(value)) return [mutation];
    const nestedMutations = listMutations(value, path);
    return parentPath.length === 0 ? nestedMutations : [mutation, ...nestedMutations];
  });
}

function replaceValue(container, [key, ...rest], replacement) {
  const value = rest.length > 0 ? replaceValue(container[key], rest, replacement) : replacement;
  return Array.isArray(container) ? container.with(key, value) : { ...container, [key]: value };
}

const api = setUpApi();

test.each(CASES)('$name never fails or half-writes on a malformed value', async testCase => {
  const scenario = await createScenario(api);
  await testCase.prepare?.(scenario);
  const unknownQuery = strings.map(text => ({ path: ['query'], replacement: { extra: text } }));
  const mutations = fc.oneof(unknownQuery, ...listMutations(testCase.build(scenario)));
  let snapshot = await takeSnapshot(scenario);

  const property = fc.asyncProperty(mutations, async ({ path, replacement }) => {
    const snapshotBefore = snapshot;
    const request = replaceValue(testCase.build(scenario), path, replacement);

    const outcome = await sendCase(scenario.parent, testCase, request);

    snapshot = await takeSnapshot(scenario);
    expect(['internal_error', 'service_unavailable']).not.toContain(outcome);
    if (outcome === 'accepted') return;
    expect(snapshot).toEqual(snapshotBefore);
  });

  await fc.assert(property, PROPERTY_SETTINGS);
});

describe.each([
  ['no body', undefined],
  ['an array', []],
  ['an empty object', {}],
])('with %s', (_, body) => {
  let scenario;

  beforeAll(async () => {
    scenario = await createScenario(api);
  });

  test.each(CASES.filter(({ requiresBody }) => requiresBody))(
    '$name is refused',
    async testCase => {
      const outcome = await sendCase(scenario.parent, testCase, {
        ...testCase.build(scenario),
        body,
      });

      expect(['invalid_request', 'unsupported_media_type']).toContain(outcome);
    }
  );
});
