import { screen, waitFor } from '@testing-library/react-native';

/** Resolves once a screen, sheet or section with this heading shows. */
export const findHeading = name => screen.findByRole('heading', { name });

export const findButton = name => screen.findByRole('button', { name });

export const queryButton = name => screen.queryByRole('button', { name });

/** Resolves once the closing animation of the sheet `label` has ended. */
export function waitForSheetToClose(label) {
  return waitFor(() => expect(screen.queryAllByLabelText(label).length).toBe(0));
}
