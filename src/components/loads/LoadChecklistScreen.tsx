import { useKeepAwake } from 'expo-keep-awake';
import { useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import {
  calculateMixedAreaAc,
  canUndoStep,
  completeStep,
  countMixedLoads,
  createLoadProgress,
  formatLoadPosition,
  hasStarted,
  listCurrentSteps,
  undoStep,
} from '../../services/loads/loadProgress';
import type { LoadProgress } from '../../services/loads/loadProgressSchema';
import { saveLoadProgress } from '../../services/loads/saveLoadProgress';
import { CUSTOM_ORDER_TITLE } from '../../services/mix/mixLabels';
import { isCustomOrder } from '../../services/mix/mixProducts';
import { calculateJob } from '../../services/sheets/calculateSheet';
import { describeCoveredJob, NOTHING_TO_MIX_TITLE } from '../../services/sheets/describeSheet';
import { listProducts } from '../../services/sheets/sheetSchema';
import type { Decimal } from '../../utils/decimal';
import { AREA, formatQuantity, VOLUME } from '../../utils/quantities';
import { formatCount, formatInteger } from '../../utils/text';
import { useServices } from '../app/contexts';
import { RecordFallback } from '../app/RecordFallback';
import { useFormatOptions } from '../app/useFormatOptions';
import { useWrite } from '../app/useWrite';
import { LabelReminder } from '../mix/LabelReminder';
import { PrecautionBanners } from '../mix/PrecautionBanners';
import { Header } from '../navigation/Header';
import { useStackNavigation, type ScreenProps } from '../navigation/routes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { DeferredMount } from '../ui/Deferred';
import { useDialogs } from '../ui/DialogProvider';
import { InlineEmptyState } from '../ui/EmptyState';
import { Column, WrapRow } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen, screenStyles } from '../ui/Screen';
import { Text } from '../ui/Text';
import { DOUBLE_TAP_COOLDOWN_MS, useExclusiveAction } from '../ui/useExclusiveAction';
import { CurrentStepCard } from './CurrentStepCard';
import { PlanChangeBanner } from './PlanChangeBanner';
import { StepList } from './StepList';
import { useLoadProgress, type Checklist } from './useLoadProgress';

/** Keeps the last completed steps visible above the current one. */
const SCROLL_MARGIN = 120;

/** A saved sheet keeps its residual volume, which may have been sprayed since. */
function ResidualBanner({ volumeGal }: { volumeGal: Decimal }): ReactNode {
  const options = useFormatOptions();
  if (volumeGal.isZero()) return null;
  return (
    <Banner
      tone="warning"
      title={`Check that ${formatQuantity(volumeGal, VOLUME, options)} of this mix is in the tank`}
      message="These amounts count on it. If it isn’t, change the leftover in the sheet’s load options."
    />
  );
}

function CompletionState({ progress }: { progress: LoadProgress }): ReactNode {
  const options = useFormatOptions();
  if (!hasStarted(progress)) {
    return (
      <InlineEmptyState
        title={NOTHING_TO_MIX_TITLE}
        message={describeCoveredJob(calculateJob(progress.plan), options)}
      />
    );
  }

  const area = formatQuantity(calculateMixedAreaAc(progress), AREA, options);
  return (
    <InlineEmptyState
      title="Ready to spray"
      message={`You mixed ${formatCount(countMixedLoads(progress), 'load')}, enough for ${area}.`}
    />
  );
}

function LoadChecklist({ checklist }: { checklist: Checklist }): ReactNode {
  const navigation = useStackNavigation();
  const services = useServices();
  const runWrite = useWrite();
  const { confirmAction } = useDialogs();
  const { isRunning, runAction } = useExclusiveAction(DOUBLE_TAP_COOLDOWN_MS);
  const scrollRef = useRef<ScrollView>(null);

  const { owner, progress, latestPlan } = checklist;
  const { plan, completedStepCount } = progress;
  const products = listProducts(plan.lines);
  const steps = listCurrentSteps(progress);
  const currentStep = steps[completedStepCount];
  const mixedLoadCount = countMixedLoads(progress);
  const isStartOfLoad = currentStep !== undefined && completedStepCount === 0;

  function saveProgress(nextProgress: LoadProgress): Promise<boolean> {
    return runWrite(() => saveLoadProgress(services, owner, nextProgress));
  }

  async function restartChecklist(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Start over from load 1?',
      message: 'This clears every checked step. Make sure that nothing gets added twice.',
      confirmLabel: 'Clear the checklist',
      isDangerous: true,
    });
    if (isConfirmed) await saveProgress(createLoadProgress(latestPlan));
  }

  function scrollToCurrentStep({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      y: isStartOfLoad ? 0 : Math.max(0, nativeEvent.layout.y - SCROLL_MARGIN),
      animated: false,
    });
  }

  const footer = (
    <WrapRow>
      <Button
        variant="secondary"
        label="Undo"
        isDisabled={isRunning || !canUndoStep(progress)}
        flexGrow={1}
        onPress={() => runAction(() => saveProgress(undoStep(progress)))}
      />
      {currentStep ? (
        <Button
          icon="check"
          label={currentStep === steps.at(-1) ? 'Load is ready' : 'Added'}
          isDisabled={isRunning}
          flexGrow={6}
          onPress={() => runAction(() => saveProgress(completeStep(progress)))}
        />
      ) : (
        <Button label="Done" isDisabled={isRunning} flexGrow={6} onPress={navigation.goBack} />
      )}
    </WrapRow>
  );

  return (
    <>
      <Header title={formatLoadPosition(progress, 'Load')} />
      <View style={screenStyles.listControls}>
        {currentStep && (
          <ProgressBar
            label="Steps of this load"
            ratio={completedStepCount / steps.length}
            segmentCount={steps.length}
          />
        )}
      </View>
      <Screen footer={footer} scrollRef={scrollRef}>
        {isStartOfLoad && mixedLoadCount > 0 && (
          <Banner
            tone="primary"
            title={`Load ${formatInteger(mixedLoadCount)} is mixed`}
            message="Spray it out before you start this one."
          />
        )}
        {currentStep?.kind === 'water' && (
          <ResidualBanner volumeGal={currentStep.residualVolumeGal} />
        )}
        {isStartOfLoad && <PrecautionBanners products={products} />}
        {isCustomOrder(products) && (
          <Text variant="overline" color="textMuted">
            {CUSTOM_ORDER_TITLE}
          </Text>
        )}
        <StepList steps={steps.slice(0, completedStepCount)} isCompleted />
        <Column key={completedStepCount} gap="md" onLayout={scrollToCurrentStep}>
          <PlanChangeBanner checklist={checklist} onReplan={saveProgress} />
          {currentStep ? (
            <CurrentStepCard step={currentStep} tankSizeGal={plan.tankSizeGal} />
          ) : (
            <CompletionState progress={progress} />
          )}
        </Column>
        <StepList steps={steps.slice(completedStepCount + 1)} isCompleted={false} />
        {currentStep && <LabelReminder />}
        {hasStarted(progress) && (
          <Button variant="text" isCompact label="Start over" onPress={restartChecklist} />
        )}
      </Screen>
    </>
  );
}

export function LoadChecklistScreen({ route }: ScreenProps<'LoadChecklist'>): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { checklist, isLoading } = useLoadProgress(route.params.source);
  return checklist ? (
    <DeferredMount>
      <LoadChecklist checklist={checklist} />
    </DeferredMount>
  ) : (
    <RecordFallback noun="checklist" isLoading={isLoading} />
  );
}
