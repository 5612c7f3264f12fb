import { formatPartialLoadWarning, haveSameMix } from '../../services/loads/loadProgress';
import { getProgressSource } from '../../services/loads/saveLoadProgress';
import { finishLog, startLog } from '../../services/logs/logLifecycle';
import type { Log } from '../../services/logs/logSchema';
import { formatRate } from '../../services/sheets/rates';
import type { SheetPlan } from '../../services/sheets/sheetSchema';
import type { FormatOptions } from '../../utils/FormatOptions';
import { formatQuantity, VOLUME_PER_AREA } from '../../utils/quantities';
import { joinParts } from '../../utils/text';
import { createTimestamp } from '../../utils/timestamps';
import { useServices } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { useWrite } from '../app/useWrite';
import { useLoadProgress, type Checklist } from '../loads/useLoadProgress';
import { useStackNavigation } from '../navigation/routes';
import { useDialogs } from '../ui/DialogProvider';
import { useActiveLogPrompt } from './useActiveLogPrompt';

function listMixTexts({ lines, sprayVolumeGpa }: SheetPlan, options: FormatOptions): string[] {
  const rates = lines.map((line) => `${line.product.name} ${formatRate(line, options)}`);
  return [...rates, `Spray volume ${formatQuantity(sprayVolumeGpa, VOLUME_PER_AREA, options)}`];
}

/** Lists what `plan` has and `otherPlan` does not, one entry a line. */
function describeDifference(plan: SheetPlan, otherPlan: SheetPlan, options: FormatOptions): string {
  const otherTexts = listMixTexts(otherPlan, options);
  return (
    listMixTexts(plan, options)
      .filter((text) => !otherTexts.includes(text))
      .join('\n') || 'Nothing extra'
  );
}

interface LogLifecycle {
  startSpraying(): Promise<void>;
  finishSpraying(): Promise<void>;
}

export function useLogLifecycle(log: Log): LogLifecycle {
  const navigation = useStackNavigation();
  const services = useServices();
  const options = useFormatOptions();
  const runWrite = useWrite();
  const ensureNoActiveLog = useActiveLogPrompt();
  const { confirmAction, selectOption } = useDialogs();
  const { checklist } = useLoadProgress(getProgressSource(log));

  function selectPlan({ progress, latestPlan }: Checklist): Promise<SheetPlan | undefined> {
    return selectOption({
      title: 'Which mix are you spraying?',
      message: 'The sheet changed after loading began. The record keeps the one you choose.',
      options: [
        {
          value: progress.plan,
          title: 'As loaded',
          subtitle: describeDifference(progress.plan, latestPlan, options),
        },
        {
          value: latestPlan,
          title: 'As on the sheet now',
          subtitle: describeDifference(latestPlan, progress.plan, options),
        },
      ],
    });
  }

  async function startSpraying(): Promise<void> {
    if (!(await ensureNoActiveLog())) return;

    let plan: SheetPlan | undefined;
    if (checklist && !haveSameMix(checklist.progress.plan, checklist.latestPlan)) {
      plan = await selectPlan(checklist);
      if (!plan) return;
    }
    await runWrite(() => startLog(services, log.id, plan));
  }

  async function finishSpraying(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Finish this log?',
      message: joinParts(
        [
          formatPartialLoadWarning(log.loadProgress),
          'The timer stops and can’t be restarted. You can still add details and correct the times.',
        ],
        '\n\n',
      ),
      confirmLabel: 'Finish log',
      dismissLabel: 'Keep going',
    });
    // Taken once, so that retrying a failed write does not add time.
    const finishedAt = createTimestamp();
    if (!isConfirmed || !(await runWrite(() => finishLog(services, log.id, finishedAt)))) return;

    const finishedLog = services.logs.state.getState().records.get(log.id);
    if (finishedLog) navigation.navigate('RecordForm', { log: finishedLog, mode: 'finish' });
  }

  return { startSpraying, finishSpraying };
}
