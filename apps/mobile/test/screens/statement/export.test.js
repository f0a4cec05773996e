import { screen, waitFor } from '@testing-library/react-native';

import { createEmptyMonth } from '../../../src/store/reducers/history';
import { openTab, pressButton } from '../../support/actions';
import { createTestFamily } from '../../support/createTestFamily';
import { renderApp } from '../../support/renderApp';

jest.useFakeTimers();

async function openStatement(options) {
  const { device } = await createTestFamily(options);
  await renderApp(device);
  await openTab('Statement');
  return device;
}

test('disables Export while nothing is settled', async () => {
  await openStatement();

  await screen.findByText('Nothing settled yet.');
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('opens the share sheet with the workbook', async () => {
  const device = await openStatement({ balance: 40 });

  await pressButton('Export');

  await waitFor(() =>
    expect(device.platformAdapters.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: expect.stringMatching(/^statement-.*\.xlsx$/) })
    )
  );
});

test('shows progress until the file is ready', async () => {
  const { history } = (await openStatement({ balance: 40 })).services;
  let finishRead;
  const pendingRead = new Promise(resolve => {
    finishRead = resolve;
  });
  jest.spyOn(history, 'readMonth').mockReturnValueOnce(pendingRead);
  await pressButton('Export');
  const progressBar = await screen.findByRole('progressbar', { name: 'Export progress' });

  finishRead(createEmptyMonth());

  await waitFor(() => expect(progressBar).not.toBeOnTheScreen());
});

test('says so when the file cannot be written', async () => {
  const device = await openStatement({ balance: 40 });
  device.platformAdapters.sharing.shareFile.mockRejectedValue(new Error('No space left on device'));

  await pressButton('Export');

  expect(await screen.findByText(/^Couldn't export the statement/)).toBeOnTheScreen();
});
