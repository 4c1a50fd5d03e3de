import { playHaptic } from '@/components/ui/haptics';
import { i18n } from '@/i18n';
import { CommandError, type CommandResult, type ReadOnlyReason } from '@/library/commands/runner';
import { openSignIn } from '@/navigation/routes';
import { recordDiagnosticEvent } from '@/stores/diagnosticsStore';
import { getReadOnlyReason } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';
import { getSyncErrorCode } from '@/sync/errorCodes';

function explainReadOnly(reason: ReadOnlyReason): void {
  playHaptic('refusal');
  showToast({
    message: i18n.t(`common.readOnly.${reason}`),
    action: { label: i18n.t('common.signIn'), onPress: openSignIn },
  });
}

export function explainFailure(error: unknown): void {
  if (error instanceof CommandError && error.code !== 'boardNotFound') {
    explainReadOnly(error.code);
    return;
  }
  const errorCode = getSyncErrorCode(error);
  recordDiagnosticEvent({ name: 'edit', errorCode });
  playHaptic('refusal');
  const message = i18n.t(
    errorCode === 'deviceStorageFull' ? 'common.storageFull' : 'common.editFailed',
  );
  showToast({ message, tone: 'error' });
}

/**
 * Awaits a library command and tells the user how it ended: `successMessage` with Undo, or why
 * nothing changed. Resolves with null after a failure, and never rejects.
 */
export async function runEdit<Result extends CommandResult>(
  command: Promise<Result>,
  successMessage?: string,
): Promise<Result | null> {
  try {
    const result = await command;
    if (successMessage !== undefined) {
      const undoAction = {
        label: i18n.t('common.undo'),
        onPress: () => void runEdit(result.undo()),
      };
      playHaptic('confirmation');
      showToast({
        message: successMessage,
        action: result.changedCount > 0 ? undoAction : undefined,
      });
    }
    return result;
  } catch (error) {
    explainFailure(error);
    return null;
  }
}

/** Wraps the start of an edit, such as opening its sheet, to say at once when it is not possible. */
export function guardEdit(startEdit: () => void): () => void {
  return () => {
    const reason = getReadOnlyReason();
    if (reason) explainReadOnly(reason);
    else startEdit();
  };
}
