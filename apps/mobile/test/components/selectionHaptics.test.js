import { render } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { SwitchRow } from '../../src/components/common/SwitchRow';
import { pressByRole } from '../support/actions';

jest.mock('expo-haptics');

const OPTIONS = [
  { value: 'photo', label: 'Photo' },
  { value: 'video', label: 'Video' },
];

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('choosing a segment gives haptic feedback', async () => {
  render(<SegmentedControl label="Mode" options={OPTIONS} value="photo" onChange={jest.fn()} />);

  await pressByRole('radio', 'Video');

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

test('toggling a switch row gives haptic feedback', async () => {
  render(<SwitchRow title="Daily limit" value={false} onValueChange={jest.fn()} />);

  await pressByRole('switch', 'Daily limit');

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});
