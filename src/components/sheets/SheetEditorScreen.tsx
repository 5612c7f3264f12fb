import { useMemo, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { duplicateSheet, type SheetDraft } from '../../services/sheets/sheetFormValues';
import { getSheetHistory } from '../../services/sheets/sheetHistory';
import { listProducts, type Sheet } from '../../services/sheets/sheetSchema';
import { useServices } from '../app/contexts';
import { RecordFallback } from '../app/RecordFallback';
import { useCollection, useRecord } from '../app/useRecords';
import { FooterHint, getFormHint } from '../forms/FooterHint';
import { useUnsavedChangesGuard } from '../forms/useUnsavedChangesGuard';
import { LoadTankButton } from '../loads/LoadTankButton';
import { useActiveLog } from '../logs/useActiveLog';
import { useDraftLogCreation } from '../logs/useDraftLogCreation';
import { LabelReminder } from '../mix/LabelReminder';
import { PrecautionBanners } from '../mix/PrecautionBanners';
import { Header } from '../navigation/Header';
import { useStackNavigation, type ScreenProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { WrapRow } from '../ui/layout';
import { FormScreen } from '../ui/Screen';
import { useExclusiveRunner } from '../ui/useExclusiveAction';
import { JobFields } from './JobFields';
import { JobSuggestions } from './JobSuggestions';
import { JobSummary } from './JobSummary';
import { LoadOptions } from './LoadOptions';
import { SheetLines } from './SheetLines';
import { useOpenNewSheet } from './useOpenNewSheet';
import { useSaveSheet } from './useSaveSheet';
import { useSheetForm } from './useSheetForm';

interface SheetEditorProps {
  sheetId: string;
  /** The saved sheet, or the initial values of a new one. */
  draft: SheetDraft;
  isSaved: boolean;
}

function SheetEditor({ sheetId, draft, isSaved }: SheetEditorProps): ReactNode {
  const navigation = useStackNavigation();
  const services = useServices();
  const history = getSheetHistory(useCollection(services.sheets).records);
  const activeLog = useActiveLog();
  const saveDraftLog = useDraftLogCreation();
  const openNewSheet = useOpenNewSheet();
  const savePlan = useSaveSheet(sheetId, draft.lines);
  const runAction = useExclusiveRunner();

  const form = useSheetForm(draft);
  const { values, plan } = form;
  const isValid = plan !== null;
  const needsSaving = form.isDirty || !isSaved;
  const hasActiveLog = activeLog?.mixSheetId === sheetId;
  const disableGuard = useUnsavedChangesGuard(form.isDirty);

  /** Every action works on the saved sheet, so what is shared or loaded is what is on screen. */
  function runWithSavedSheet(action?: (sheet: Sheet) => unknown): void {
    void runAction(async () => {
      if (needsSaving) {
        if (!plan || !(await savePlan(plan))) return;
        form.markSaved(values);
      }
      const sheet = services.sheets.state.getState().records.get(sheetId);
      if (sheet) await action?.(sheet);
    });
  }

  async function openLog(sheet: Sheet): Promise<void> {
    const logId = hasActiveLog ? activeLog.id : await saveDraftLog(sheet);
    if (logId === null) return;
    disableGuard();
    navigation.popTo('Log', { logId });
  }

  const openChecklist = (): void =>
    navigation.navigate('LoadChecklist', { source: { kind: 'sheet', id: sheetId } });
  const shareSheet = useLatestCallback(() =>
    runWithSavedSheet(() => navigation.navigate('ShareSheet', { sheetId })),
  );
  const shareButton = useMemo(
    () => (
      <IconButton
        icon="export-variant"
        color="primary"
        accessibilityLabel="Share"
        disabled={!isValid}
        onPress={shareSheet}
      />
    ),
    [isValid, shareSheet],
  );

  const footer = (
    <>
      <FooterHint text={getFormHint(form.errors, form.requiredErrors)} />
      <WrapRow>
        <Button
          variant="secondary"
          label={needsSaving ? 'Save' : 'Saved'}
          isDisabled={!isValid || !needsSaving}
          flexGrow={1}
          onPress={() => runWithSavedSheet()}
        />
        <Button
          icon="play"
          label={hasActiveLog ? 'Open Spray Log' : 'Start Spray Log'}
          isDisabled={!isValid}
          flexGrow={2}
          onPress={() => runWithSavedSheet(openLog)}
        />
      </WrapRow>
    </>
  );

  return (
    <FormScreen footer={footer}>
      <Header title={isSaved ? draft.name || 'Mix sheet' : 'New mix sheet'} action={shareButton} />
      <JobFields form={form} />
      <JobSuggestions form={form} history={history} />
      <JobSummary job={form.job}>
        <LoadTankButton
          sheetId={sheetId}
          isDisabled={!isValid}
          onPress={() => runWithSavedSheet(openChecklist)}
        />
      </JobSummary>
      <PrecautionBanners products={listProducts(values.lines)} />
      <SheetLines form={form} history={history} />
      <LoadOptions form={form} />
      <LabelReminder />
      {isSaved && (
        <Button
          variant="secondary"
          icon="content-copy"
          label="Use again"
          isDisabled={!isValid}
          onPress={() => runWithSavedSheet((sheet) => openNewSheet(duplicateSheet(sheet)))}
        />
      )}
    </FormScreen>
  );
}

export function SheetEditorScreen({ route }: ScreenProps<'SheetEditor'>): ReactNode {
  const { sheetId } = route.params;
  const { record: sheet, isLoading } = useRecord(useServices().sheets, sheetId);
  const draft = sheet ?? route.params.draft;
  if (!draft) return <RecordFallback noun="sheet" isLoading={isLoading} />;
  return (
    <SheetEditor key={sheetId} sheetId={sheetId} draft={draft} isSaved={sheet !== undefined} />
  );
}
