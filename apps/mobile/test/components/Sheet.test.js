import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Sheet } from '../../src/components/common/Sheet';
import { advanceTime } from '../support/home';

const finishAnimations = () => advanceTime(1000);
const getSheetNames = () => screen.queryAllByText(/sheet$/).map(text => text.props.children);

function SheetPair({ lower, upper }) {
  return (
    <>
      <Sheet label="Lower" isVisible {...lower}>
        <Text>Lower sheet</Text>
      </Sheet>
      {upper && (
        <Sheet label="Upper" {...upper}>
          <Text>Upper sheet</Text>
        </Sheet>
      )}
    </>
  );
}

async function updateSheets(props) {
  screen.rerender(<SheetPair {...props} />);
  await finishAnimations();
  await finishAnimations();
}

beforeEach(async () => {
  jest.useFakeTimers();
  render(<SheetPair />);
  await finishAnimations();
});

test('a second sheet waits while the first is closing', () => {
  screen.rerender(<SheetPair upper={{ isVisible: true }} />);

  expect(getSheetNames()).toEqual(['Lower sheet']);
});

test('a second sheet replaces the first', async () => {
  await updateSheets({ upper: { isVisible: true } });

  expect(getSheetNames()).toEqual(['Upper sheet']);
});

test.each([
  ['closes', { isVisible: false }],
  ['unmounts', undefined],
])('a covered sheet returns when the one above %s', async (_, upper) => {
  await updateSheets({ upper: { isVisible: true } });

  await updateSheets({ upper });

  expect(getSheetNames()).toEqual(['Lower sheet']);
});

test('onHidden is not called when a sheet is only covered', async () => {
  const onHidden = jest.fn();

  await updateSheets({ lower: { onHidden }, upper: { isVisible: true } });

  expect(onHidden).not.toHaveBeenCalled();
});

test('onHidden is called once a sheet has closed', async () => {
  const onHidden = jest.fn();

  await updateSheets({ lower: { isVisible: false, onHidden } });

  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('onHidden is called when a covered sheet is closed', async () => {
  const onHidden = jest.fn();
  await updateSheets({ lower: { onHidden }, upper: { isVisible: true } });

  await updateSheets({ lower: { isVisible: false, onHidden }, upper: { isVisible: true } });

  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('hardware back calls onClose', async () => {
  const onClose = jest.fn();
  await updateSheets({ lower: { onClose } });

  fireEvent(screen.getByText('Lower sheet'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
