import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Jar } from '../../components/Jar';
import { TabScreen } from '../../components/TabScreen';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { selectHasHistory } from '../../store/selectors/statement';
import { getMonthOfDay } from '../../utils/dates';
import { ExportProgress } from './ExportProgress';
import { MonthStatement } from './MonthStatement';
import { StatementActions } from './StatementActions';
import { useStatementExport } from './useStatementExport';

export function StatementScreen({ navigation }) {
  const today = useToday();
  const hasHistory = useAppStore(selectHasHistory);
  const { startExport, isExporting, progress } = useStatementExport();
  const [chosenMonth, setChosenMonth] = useState(null);
  const month = chosenMonth ?? getMonthOfDay(today);

  const actions = (
    <StatementActions
      disabled={!hasHistory}
      isExporting={isExporting}
      onOpenInsights={() => navigation.navigate('Insights', { month })}
      onExport={startExport}
    />
  );

  return (
    <TabScreen title="Statement" headerActions={actions} isScrollable={!hasHistory}>
      {hasHistory ? (
        <MonthStatement month={month} onChangeMonth={setChosenMonth} />
      ) : (
        <EmptyState
          illustration={<Jar width={104} fillRatio={0} pendingFillRatio={0.5} />}
          title="Nothing settled yet."
          message="Settle Today's Log on Home to see each day's points here."
        >
          <Button label="Go to Home" onPress={() => navigation.navigate('Home')} />
        </EmptyState>
      )}
      {isExporting && progress < 1 && <ExportProgress progress={progress} />}
    </TabScreen>
  );
}
