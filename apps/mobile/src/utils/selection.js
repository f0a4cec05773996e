/**
 * @template T
 * @param {T[]} values
 * @param {T} value
 * @returns {T[]} `values` without `value` if it was included, and with it otherwise.
 */
export function toggleValue(values, value) {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}
