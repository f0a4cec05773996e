import { expect } from '@playwright/test';

const POINTS_PATTERN = String.raw`[+−][\d,]+`;

/** The tile of the card `title`, whatever today's count is. */
export function getCardTile(page, title) {
  return page.getByRole('button', {
    name: new RegExp(`^${title}, ${POINTS_PATTERN}(, .*today.*)?$`),
  });
}

/** The rows of Today's Log, or only those of the card `title`. */
export function getLogRows(page, title = '.+') {
  const name = new RegExp(String.raw`^${title}, ${POINTS_PATTERN}, .*\d:\d\d`);
  return page.getByRole('button', { name });
}

/** The settled balance in Home's panel. */
export function getBalance(page) {
  return page.getByLabel(/^(Balance|.+'s jar): /);
}

export function getSettlementSheet(page) {
  return page.getByRole('group', { name: 'Balance Settlement' });
}

/** Opens the settlement sheet on a device that is in parent mode. */
export async function openSettlementSheet(page) {
  await page.getByRole('button', { name: 'Balance Settlement' }).click();
  await expect(page.getByText("Settle today's log?")).toBeVisible();
  return getSettlementSheet(page);
}

/** Confirms the open settlement sheet and closes its success state. */
export async function confirmSettlement(page) {
  const sheet = getSettlementSheet(page);
  await sheet.getByRole('button', { name: /^Settle / }).click();
  await expect(sheet.getByText('All settled')).toBeVisible();
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(sheet).toBeHidden();
}
