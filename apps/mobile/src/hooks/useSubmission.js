import { useMutation } from '@tanstack/react-query';

/**
 * A mutation that must not run twice. `isPending` renders a moment after the first press, so
 * `submit` returns a promise, and a `Button` that receives it ignores further presses at once.
 *
 * @param {import('@tanstack/react-query').UseMutationOptions} options
 * @returns {object} The mutation and `submit`, which takes the arguments of `mutate` and never
 *   rejects: a failure is reported as `error`.
 */
export function useSubmission(options) {
  const mutation = useMutation(options);
  return { ...mutation, submit: (...args) => mutation.mutateAsync(...args).catch(() => {}) };
}
