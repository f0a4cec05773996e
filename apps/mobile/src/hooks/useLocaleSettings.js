import { useCalendars } from 'expo-localization';

/**
 * @returns {{timeFormat: string, firstWeekdayIndex: number}} The device's moment time format, and
 *   its first day of the week (0 for Sunday).
 */
export function useLocaleSettings() {
  const [{ uses24hourClock, firstWeekday }] = useCalendars();

  return {
    timeFormat: uses24hourClock ? 'HH:mm' : 'h:mm A',
    // expo-localization numbers Sunday as 1.
    firstWeekdayIndex: (firstWeekday ?? 1) - 1,
  };
}
