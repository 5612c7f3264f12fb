import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { MAX_NOTES_LENGTH } from '../../config/limits';
import type { Log } from '../../services/logs/logSchema';
import { updateLog } from '../../services/logs/updateLog';
import { formatInteger } from '../../utils/text';
import { useServices } from '../app/contexts';
import { useUnsavedChangesGuard } from '../forms/useUnsavedChangesGuard';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

export function NotesField({ log }: { log: Log }): ReactNode {
  const services = useServices();
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? log.notes;
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  useUnsavedChangesGuard(hasWriteFailed);

  async function saveNotes(notes: string): Promise<void> {
    setTypedText(notes);
    const result = await updateLog(services, log.id, (currentLog) => ({ ...currentLog, notes }));
    setHasWriteFailed(result.kind === 'write_failed');
  }

  // Finish replaces this field without a navigation event for the guard to intercept.
  const retryFailedWrite = useEffectEvent(() => {
    if (hasWriteFailed) void saveNotes(text);
  });
  useEffect(() => () => retryFailedWrite(), []);

  return (
    <>
      <TextField
        label="Notes"
        placeholder="Buffers, skips, anything worth remembering"
        hint={
          text.length < MAX_NOTES_LENGTH
            ? 'Saved as you type.'
            : `Notes are full, at ${formatInteger(MAX_NOTES_LENGTH)} characters.`
        }
        error={
          hasWriteFailed ? 'These notes aren’t saved. Your phone may be out of storage.' : undefined
        }
        multiline
        maxLength={MAX_NOTES_LENGTH}
        value={text}
        onChangeText={saveNotes}
      />
      {hasWriteFailed && (
        <Button
          variant="secondary"
          isCompact
          label="Save notes again"
          onPress={() => saveNotes(text)}
        />
      )}
    </>
  );
}
