import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

/**
 * An editor saves only these, so that it keeps what another device changed while it was open.
 *
 * @param {object} fields
 * @param {object} initialFields
 * @returns {object} The entries of `fields` that differ from `initialFields`.
 */
export function getChangedFields(fields, initialFields) {
  return pickBy(fields, (value, name) => !isEqual(value, initialFields[name]));
}
