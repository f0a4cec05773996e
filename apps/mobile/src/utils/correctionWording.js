const REFUND_WORDING = {
  action: 'Refund this reward',
  verb: 'Refund',
  outcome: 'Refunded',
  exampleReason: 'The trip was cancelled',
};
const REVERSAL_WORDING = {
  action: 'Reverse this entry',
  verb: 'Reverse',
  outcome: 'Reversed',
  exampleReason: 'Logged by mistake',
};

/**
 * @param {{kind: string}} entry The original entry.
 * @returns {typeof REFUND_WORDING} The user's words for correcting `entry`.
 */
export function getCorrectionWording(entry) {
  return entry.kind === 'redemption' ? REFUND_WORDING : REVERSAL_WORDING;
}
