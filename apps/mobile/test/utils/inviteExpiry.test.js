import { getRemainingMinutes } from '../../src/utils/inviteExpiry';

const EXPIRES_AT = '2027-01-14T12:00:00.000Z';

describe('getRemainingMinutes', () => {
  test.each([
    ['2027-01-13T12:02:00Z', 23 * 60 + 58],
    ['2027-01-14T11:59:59Z', 1],
    ['2027-01-14T12:00:00Z', 0],
    ['2027-01-15T12:00:00Z', 0],
  ])('at %s returns %i', (time, expected) => {
    const invite = { expiresAt: EXPIRES_AT, receivedAt: Date.parse('2027-01-13T12:01:00Z') };

    expect(getRemainingMinutes(invite, Date.parse(time))).toBe(expected);
  });

  test.each([
    ['ahead', '2028-01-01T00:00:00Z'],
    ['behind', '2026-01-01T00:00:00Z'],
  ])('assumes 24 hours when the clock is a year %s', (_, time) => {
    const now = Date.parse(time);

    expect(getRemainingMinutes({ expiresAt: EXPIRES_AT, receivedAt: now }, now)).toBe(24 * 60);
  });
});
