import { screen } from '@testing-library/react-native';
import { useCalendars, Weekday } from 'expo-localization';

import { openTab } from '../../support/actions';
import { createTestFamily } from '../../support/createTestFamily';
import { renderApp } from '../../support/renderApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: jest.fn(),
}));
jest.useFakeTimers();

test.each([
  ['Sunday', Weekday.SUNDAY, 'SMTWTFS'],
  ['Monday', Weekday.MONDAY, 'MTWTFSS'],
  ['Saturday', Weekday.SATURDAY, 'SSMTWTF'],
])('starts the calendar on %s where the device does', async (name, firstWeekday, expected) => {
  useCalendars.mockReturnValue([{ firstWeekday }]);
  const { device } = await createTestFamily({ balance: 40 });
  await renderApp(device);

  await openTab('Statement');

  const initials = await screen.findAllByText(/^[SMTWF]$/, { includeHiddenElements: true });
  expect(initials.map(text => text.props.children).join('')).toBe(expected);
});
