/** The names that the user sees, keyed by `Entry.kind`. */
export const ENTRY_KIND_NAMES = {
  deposit: 'Deposit',
  fee: 'Fee',
  redemption: 'Redemption',
  correction: 'Correction',
};
