/** The names that the user sees, keyed by `Entry.kind`, in display order. */
export const ENTRY_KIND_NAMES = {
  deposit: 'Deposit',
  fee: 'Fee',
  redemption: 'Redemption',
  correction: 'Correction',
};
