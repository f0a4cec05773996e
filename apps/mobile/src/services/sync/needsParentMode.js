const UNRESTRICTED_OP_TYPES = [
  'entry.undo',
  'media.fail',
  'goal.set',
  'request.create',
  'request.cancel',
];

/**
 * @param {{type: string, payload: object}} op
 * @param {import('../api/schema').components['schemas']['Device'] | null} device Its sender.
 * @returns {boolean} Whether the server applies `op` only with the parent PIN.
 */
export function needsParentMode({ type, payload }, device) {
  if (type === 'entry.log') return payload.kind === 'fee' && Boolean(device?.feesNeedPin);
  return !UNRESTRICTED_OP_TYPES.includes(type);
}
