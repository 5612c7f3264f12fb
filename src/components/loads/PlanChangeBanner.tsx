import type { ReactNode } from 'react';

import { haveSameAmounts, replanRemainingLoads } from '../../services/loads/loadProgress';
import type { LoadProgress } from '../../services/loads/loadProgressSchema';
import { Banner } from '../ui/Banner';
import type { Checklist } from './useLoadProgress';

interface PlanChangeBannerProps {
  checklist: Checklist;
  onReplan(progress: LoadProgress): void;
}

export function PlanChangeBanner({
  checklist: { progress, latestPlan, hasSheetDiverged },
  onReplan,
}: PlanChangeBannerProps): ReactNode {
  if (haveSameAmounts(progress.plan, latestPlan)) {
    if (!hasSheetDiverged) return null;
    return (
      <Banner
        tone="warning"
        title="The sheet changed after this log started"
        message="These steps keep the log’s amounts. To use the new ones, finish this log and start another."
      />
    );
  }

  const title = 'The sheet changed after loading began';
  if (progress.completedStepCount > 0) {
    return (
      <Banner
        tone="warning"
        title={title}
        message="This load keeps the earlier amounts. You can switch once it’s finished."
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title={title}
      message="These steps still show the earlier amounts."
      action={{
        label: 'Use the new amounts from here',
        onPress: () => onReplan(replanRemainingLoads(progress, latestPlan)),
      }}
    />
  );
}
