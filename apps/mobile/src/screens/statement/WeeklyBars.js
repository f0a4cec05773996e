import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { fontFamilies, maxFontScales, spacing, typography } from '../../../styles';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { formatSignedPoints } from '../../utils/points';
import { formatWeekStart } from './formatWeek';

// The library's estimate of a character's width, relative to the font size.
const CHARACTER_WIDTH_RATIO = 0.56;
// The width of one week's label and its margin, relative to the font size.
const LABEL_WIDTH_RATIO = 4.2;
// The share of the value range that is added past the longest bar, as room for its value.
const VALUE_MARGIN_RATIO = 0.18;
const MIN_AXIS_POINTS = 10;
// A week without points still marks the baseline.
const MIN_BAR_HEIGHT = 3;

function getDomain(values) {
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(MIN_AXIS_POINTS, ...values);
  const margin = (maxValue - minValue) * VALUE_MARGIN_RATIO;
  return [minValue < 0 ? minValue - margin : 0, maxValue + margin];
}

/** The library reserves this width for the value axis even when the axis is hidden. */
function getAxisWidth(values, fontSize) {
  const characterCount = Math.max(...values.map(value => formatSignedPoints(value).length));
  return characterCount * fontSize * CHARACTER_WIDTH_RATIO;
}

/** One bar for the net of each of `weeks`, with the last one highlighted. */
export function WeeklyBars({ weeks, width, height }) {
  const { colors } = useTheme();
  const { fontScale } = useLayout();
  const labelFontSize = Math.min(
    typography.caption.fontSize * Math.min(fontScale, maxFontScales.compact),
    width / weeks.length / LABEL_WIDTH_RATIO
  );
  const nets = weeks.map(week => week.net);
  const axisWidth = getAxisWidth(nets, labelFontSize);

  function renderBar({ bar }) {
    const barHeight = Math.max(bar.height, MIN_BAR_HEIGHT);
    return (
      <Rect
        x={bar.x}
        y={bar.y}
        width={bar.width}
        height={barHeight}
        rx={Math.min(spacing.sm, barHeight / 2)}
        fill={bar.dataIndex === weeks.length - 1 ? colors.primary : colors.primaryEdge}
      />
    );
  }

  return (
    <View aria-hidden style={{ marginLeft: -axisWidth }}>
      <BarChart
        data={weeks.map(week => ({ label: formatWeekStart(week), net: week.net }))}
        xKey="label"
        yKey="net"
        width={width + axisWidth}
        height={height}
        renderBar={renderBar}
        labelStrategy="show"
        showValuesOnTopOfBars
        showYAxisLabels={false}
        showHorizontalGridLines={false}
        yDomain={getDomain(nets)}
        formatYLabel={formatSignedPoints}
        theme={{
          background: 'transparent',
          plotBackground: 'transparent',
          text: colors.text,
          mutedText: colors.textMuted,
          typography: { fontFamily: fontFamilies.medium, axisLabelSize: labelFontSize },
        }}
      />
    </View>
  );
}
