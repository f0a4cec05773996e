import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { fontFamilies, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Panel } from '../../components/common/Panel';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useTheme } from '../../hooks/useTheme';
import { formatSignedPoints } from '../../utils/points';
import { KindDot } from './KindDot';

const CHART_HEIGHT = 200;
const LABEL_FONT_SIZE = 11;
// A narrower chart labels only some of the weeks.
const ALL_LABELS_MIN_WIDTH = 330;
// Extends the axis so that the longest bar leaves room for its value.
const AXIS_SCALE = 1.15;
const MIN_AXIS_POINTS = 10;

const formatShortDay = day => moment.utc(day).format('D MMM');
const getWeekName = week => `Week of ${formatShortDay(week.firstDay)}`;

/** `weeks` is oldest first; the last one is summarised above the chart. */
export function WeeklyChart({ weeks, isCurrentMonth }) {
  const [width, setWidth] = useState(0);
  const lastWeek = weeks.at(-1);
  const description = weeks
    .map(week => `${getWeekName(week)}: ${formatSignedPoints(week.net)}`)
    .join(', ');

  return (
    <View>
      <SectionLabel>Points by week</SectionLabel>
      <Panel isPadded={false}>
        <View accessible style={styles.summary}>
          <View>
            <AppText variant="detail" color="textMuted">
              {isCurrentMonth ? 'This week so far' : getWeekName(lastWeek)}
            </AppText>
            <AppText variant="display">{formatSignedPoints(lastWeek.net)}</AppText>
          </View>
          <View style={styles.breakdown}>
            <KindTotal kind="deposit" points={lastWeek.deposit} />
            <KindTotal kind="fee" points={lastWeek.fee} />
          </View>
        </View>
        <View
          accessible
          role="img"
          aria-label={description}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.chart}
        >
          <View aria-hidden>{width > 0 && <WeekBars weeks={weeks} width={width} />}</View>
        </View>
      </Panel>
    </View>
  );
}

function KindTotal({ kind, points }) {
  return (
    <View style={styles.kindTotal}>
      <KindDot kind={kind} />
      <AppText variant="detail" color="textMuted">
        {points === 0 ? `No ${kind}s` : `${formatSignedPoints(points)} in ${kind}s`}
      </AppText>
    </View>
  );
}

function WeekBars({ weeks, width }) {
  const { colors } = useTheme();
  const axisValues = weeks.map(week => week.net * AXIS_SCALE);

  return (
    <BarChart
      data={weeks.map(week => ({ label: formatShortDay(week.firstDay), net: week.net }))}
      xKey="label"
      yKey="net"
      width={width}
      height={CHART_HEIGHT}
      barRadius={spacing.sm}
      labelStrategy={width >= ALL_LABELS_MIN_WIDTH ? 'show' : 'auto'}
      showValuesOnTopOfBars
      yDomain={[Math.min(0, ...axisValues), Math.max(MIN_AXIS_POINTS, ...axisValues)]}
      yTickCount={3}
      formatYLabel={formatSignedPoints}
      theme={{
        background: colors.surface,
        plotBackground: colors.surface,
        axis: colors.divider,
        grid: colors.divider,
        text: colors.text,
        mutedText: colors.textMuted,
        series: [colors.primary],
        typography: { fontFamily: fontFamilies.medium, axisLabelSize: LABEL_FONT_SIZE },
      }}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.base,
    paddingHorizontal: spacing.base,
  },
  breakdown: { gap: spacing.xs },
  kindTotal: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chart: { height: CHART_HEIGHT, marginBottom: spacing.md, marginHorizontal: spacing.xs },
});
