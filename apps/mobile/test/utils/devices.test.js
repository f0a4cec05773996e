import { formatDeviceStatus } from '../../src/utils/devices';

const NOW = Date.parse('2027-01-13T12:00:00Z');

describe('formatDeviceStatus', () => {
  test('names the current device', () => {
    const device = { id: 'phone', lastSeenAt: '2027-01-01T00:00:00Z' };

    expect(formatDeviceStatus(device, 'phone', NOW)).toBe('This device');
  });

  test.each([
    ['2027-01-13T11:56:00Z', 'Last seen just now'],
    ['2027-01-13T11:40:00Z', 'Last seen 20 minutes ago'],
    ['2027-01-10T12:00:00Z', 'Last seen 3 days ago'],
  ])('formats %s as "%s"', (lastSeenAt, expected) => {
    expect(formatDeviceStatus({ id: 'tablet', lastSeenAt }, 'phone', NOW)).toBe(expected);
  });

  test('never shows a future time when the clock is behind', () => {
    const device = { id: 'tablet', lastSeenAt: '2027-01-13T15:00:00Z' };

    expect(formatDeviceStatus(device, 'phone', NOW)).toBe('Last seen just now');
  });
});
