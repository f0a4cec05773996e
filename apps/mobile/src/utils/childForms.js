import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';

import { MAX_CHILD_NAME_LENGTH } from '../config/limits';
import { CHILD_EMOJI } from '../config/suggestedEmoji';
import { childColors } from '../../styles';
import { isSameText } from './text';
import { createTextRules } from './validation';

function findLeastUsedValue(candidates, usedValues) {
  const counts = countBy(usedValues);
  return minBy(candidates, candidate => counts[candidate] ?? 0);
}

/**
 * @param {{icon: string, color: string}[]} siblings
 * @returns {{icon: string, color: string}} An avatar that tells a new child apart from `siblings`.
 */
export function suggestAvatar(siblings) {
  return {
    icon: findLeastUsedValue(
      CHILD_EMOJI.map(option => option.icon),
      siblings.map(child => child.icon)
    ),
    color: findLeastUsedValue(
      Object.keys(childColors),
      siblings.map(child => child.color)
    ),
  };
}

/**
 * Only an only child may be unnamed, and no two children share a name. The form's other name
 * field, `firstChildName`, counts as a sibling's name.
 *
 * @param {{name: string}[]} siblings Every other child, archived ones included.
 * @returns {object} react-hook-form rules for a child's name.
 */
export function createChildNameRules(siblings) {
  const textRules = createTextRules({
    maxLength: MAX_CHILD_NAME_LENGTH,
    requiredMessage: siblings.length > 0 ? 'Enter a name.' : undefined,
  });

  function validateUniqueness(name, { firstChildName }) {
    const siblingNames = [...siblings.map(child => child.name), firstChildName].filter(Boolean);
    const isDuplicate = siblingNames.some(siblingName => isSameText(siblingName, name));
    return !isDuplicate || 'Another child has this name.';
  }

  return { validate: { length: textRules.validate, unique: validateUniqueness } };
}
