import { useServices } from './useServices';
import { useToast } from './useToast';

/** @returns {(entry: object) => void} Deletes an unsettled entry and shows the result in a toast. */
export function useDeleteEntry() {
  const { entries } = useServices();
  const { showToast, showErrorToast } = useToast();

  return function deleteEntry(entry) {
    showToast({ icon: entry.iconSnapshot, message: `${entry.titleSnapshot} deleted` });
    entries.deleteEntry(entry.id).catch(showErrorToast);
  };
}
