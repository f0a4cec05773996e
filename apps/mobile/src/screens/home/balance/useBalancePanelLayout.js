import { maxFontScales, spacing } from '../../../../styles';
import { useLayout } from '../../../hooks/useLayout';
import { formatNumber } from '../../../utils/points';
import { useHomeLayout } from '../useHomeLayout';

const JAR_WIDTH = 78;
const COMPACT_JAR_WIDTH = 64;
const DIGIT_WIDTH = 30;
const CHIP_WIDTH = 120;

/**
 * The layout does not depend on whether the chip is shown: a panel that grew on the first tap
 * would move another card under the finger.
 *
 * @param {number} balance
 * @returns {{isCompact: boolean, jarWidth: number, balanceVariant: string}} `isCompact` means that
 *   the chip does not fit beside the balance.
 */
export function useBalancePanelLayout(balance) {
  const { fontScale } = useLayout();
  const contentWidth = useHomeLayout().balancePanelWidth - 2 * spacing.lg - spacing.md;
  const digitWidth = DIGIT_WIDTH * Math.min(fontScale, maxFontScales.balance);
  const balanceWidth = formatNumber(balance).length * digitWidth;
  const isCompact = balanceWidth + CHIP_WIDTH * fontScale + JAR_WIDTH > contentWidth;

  return {
    isCompact,
    jarWidth: isCompact ? COMPACT_JAR_WIDTH : JAR_WIDTH,
    balanceVariant: balanceWidth + COMPACT_JAR_WIDTH > contentWidth ? 'display' : 'balance',
  };
}
