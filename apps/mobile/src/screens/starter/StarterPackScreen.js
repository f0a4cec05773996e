import { useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { selectSelectedChild } from '../../store/selectors/children';
import { StarterPackForm } from './StarterPackForm';
import { StarterPackSummary } from './StarterPackSummary';

export function StarterPackScreen() {
  const selectedChild = useAppStore(selectSelectedChild);
  const [initialChildId, setInitialChildId] = useState(selectedChild?.id);
  const [summary, setSummary] = useState(null);

  function startNewChild() {
    setInitialChildId(null);
    setSummary(null);
  }

  if (summary) return <StarterPackSummary {...summary} onAddChild={startNewChild} />;
  return <StarterPackForm initialChildId={initialChildId} onAdded={setSummary} />;
}
