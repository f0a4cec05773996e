import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Panel } from '../../components/common/Panel';
import { SectionLabel } from '../../components/common/SectionLabel';
import { formatSignedPoints } from '../../utils/points';
import { formatWeek } from './formatWeek';
import { KindDot } from './KindDot';
import { WeeklyBars } from './WeeklyBars';

const CHART_HEIGHT = 200;

/** `weeks` is oldest first; the last one is summarised above the chart. */
export function WeeklyChart({ weeks, isCurrentMonth }) {
  const [width, setWidth] = useState(0);
  const lastWeek = weeks.at(-1);
  const description = weeks
    .map(week => `${formatWeek(week)}: ${formatSignedPoints(week.net)}`)
    .join(', ');

  return (
    <View>
      <SectionLabel>Points by week</SectionLabel>
      <Panel isPadded={false}>
        <View accessible style={styles.summary}>
          <View>
            <AppText variant="detail" color="textMuted">
              {isCurrentMonth ? 'This week so far' : formatWeek(lastWeek)}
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
          {width > 0 && <WeeklyBars weeks={weeks} width={width} height={CHART_HEIGHT} />}
        </View>
      </Panel>
    </View>
  );
}

function KindTotal({ kind, points }) {
  return (
    <View style={styles.kindTotal}>
      <KindDot kind={kind} />
      <AppText variant="detail" color="textMuted" style={styles.kindLabel}>
        {points === 0 ? `No ${kind}s` : `${formatSignedPoints(points)} in ${kind}s`}
      </AppText>
    </View>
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
  breakdown: { maxWidth: '100%', gap: spacing.xs },
  kindTotal: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  kindLabel: { flexShrink: 1 },
  chart: { height: CHART_HEIGHT, marginBottom: spacing.xs, marginHorizontal: spacing.xs },
});
