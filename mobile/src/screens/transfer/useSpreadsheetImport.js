import { MAX_IMPORT_BYTES } from '@pheri/domain/common/limits.js';
import { RuleError } from '@pheri/domain/common/RuleError.js';
import { useState } from 'react';
import { useClient } from '../../context/ClientContext.js';
import { useServices } from '../../context/RuntimeContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { requireSync } from '../../services/requireSync.js';

// Longer than other requests, since it includes the upload of up to 10 MB.
const IMPORT_TIMEOUT_MS = 120_000;
const BYTES_PER_MB = 1024 * 1024;

async function readPickedFile({ fileName, mimeType, byteCount, readBytes }) {
  if (byteCount > MAX_IMPORT_BYTES) {
    const details = { cause: 'fileTooLarge', maxMb: MAX_IMPORT_BYTES / BYTES_PER_MB };
    throw new RuleError('INVALID_PAYLOAD', `byteCount exceeds ${MAX_IMPORT_BYTES}`, details);
  }
  return { fileName, mimeType, bytes: await readBytes() };
}

function toFormFields({ columnMapping, ...options }) {
  const entries = Object.entries({ ...options, columnMapping: JSON.stringify(columnMapping) });
  return Object.fromEntries(
    entries.filter(([, value]) => value != null).map(([name, value]) => [name, String(value)]),
  );
}

/**
 * Runs an import from the choice of a file to its `result`. `draft` is `{ file, options, layout }`
 * with either the server's `preview` or a `refusal` that other options can resolve. It changes only
 * when the server has answered, so the user confirms exactly what they see.
 */
export function useSpreadsheetImport(kind) {
  const { api, syncEngine } = useClient();
  const { documentPicker } = useServices();
  const [draft, setDraft] = useState(null);
  const [result, setResult] = useState(null);
  const [error, setError] = useState(null);
  const { runAction, isRunning } = useAsyncAction((runStep) => {
    setError(null);
    return runStep().catch(setError);
  });

  async function postFile({ file, options }, dryRun) {
    // A record that is still unsent would be imported as a duplicate.
    await requireSync(syncEngine);
    const request = { file, fields: toFormFields(options), params: { dryRun } };
    return api.postFile(`/imports/${kind}`, { ...request, timeout: IMPORT_TIMEOUT_MS });
  }

  async function loadPreview(file, options) {
    try {
      const preview = await postFile({ file, options }, true);
      setDraft({ file, options, layout: preview.layout, preview });
    } catch (refusal) {
      if (!refusal.details?.layout) throw refusal;
      setDraft({ file, options, layout: refusal.details.layout, refusal });
    }
  }

  async function pickFile() {
    const pickedFile = await documentPicker.pickSpreadsheet();
    if (!pickedFile) return;
    setDraft(null);
    await loadPreview(await readPickedFile(pickedFile), {});
  }

  async function confirmImport() {
    setResult(await postFile(draft, false));
    await syncEngine.runSync();
  }

  return {
    draft,
    result,
    error,
    isRunning,
    pickFile: () => runAction(pickFile),
    changeOptions: (changes) =>
      runAction(() => loadPreview(draft.file, { ...draft.options, ...changes })),
    confirmImport: () => runAction(confirmImport),
  };
}
