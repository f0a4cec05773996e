import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';

import { Sheet } from '../../src/components/common/Sheet';
import { finishSheetAnimations, renderSheet } from '../support/renderSheet';
import { advanceTime } from '../support/time';

const getBackdrop = () => screen.getByTestId('sheet-backdrop', { includeHiddenElements: true });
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
  await finishSheetAnimations();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await renderSheet(<SheetPair />);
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

test('a press on the backdrop calls onClose', async () => {
  const onClose = jest.fn();
  await updateSheets({ lower: { onClose } });

  fireEvent.press(getBackdrop());

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the backdrop ignores the second half of the double tap that opened the sheet', async () => {
  const onClose = jest.fn();
  await updateSheets({ lower: { isVisible: false } });
  screen.rerender(<SheetPair lower={{ onClose }} />);
  await advanceTime(100);

  fireEvent.press(getBackdrop());

  expect(onClose).not.toHaveBeenCalled();
});

test.each([
  ['shows a divider below content that overflows', 600, 1],
  ['shows no divider below content that fits', 400, 0],
])('a sheet %s', (_, contentHeight, expectedDividerCount) => {
  const content = screen.getByText('Lower sheet');

  fireEvent(content, 'layout', { nativeEvent: { layout: { height: 400 } } });
  fireEvent(content, 'contentSizeChange', 390, contentHeight);

  expect(screen.queryAllByTestId('sheet-overflow-divider')).toHaveLength(expectedDividerCount);
});

describe('after the native modal has been shown', () => {
  const getLowerModalProps = () => screen.UNSAFE_getAllByType(Modal)[0].props;

  beforeEach(() => getLowerModalProps().onShow());

  test('a second sheet waits for the dismiss event only on iOS', async () => {
    await updateSheets({ upper: { isVisible: true } });

    expect(getSheetNames()).toEqual(Platform.select({ ios: [], android: ['Upper sheet'] }));
  });

  test('a second sheet is open after the dismiss event', async () => {
    await updateSheets({ upper: { isVisible: true } });

    act(() => getLowerModalProps().onDismiss());

    expect(getSheetNames()).toEqual(['Upper sheet']);
  });

  test('onHidden has been called once after the dismiss event', async () => {
    const onHidden = jest.fn();
    await updateSheets({ lower: { isVisible: false, onHidden } });

    act(() => getLowerModalProps().onDismiss());

    expect(onHidden).toHaveBeenCalledTimes(1);
  });
});
