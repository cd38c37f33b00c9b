import { pipeline } from 'node:stream/promises';
import { RuleError } from '@pheri/domain/common/RuleError.js';
import { Semaphore, withTimeout } from 'async-mutex';
import { runWithSnapshot } from './snapshots.js';

// An export holds a pooled connection for as long as its client downloads, so these limits leave
// most of the pool to syncs.
const MAX_RUNNING_EXPORT_COUNT = 3;
const QUEUE_TIMEOUT_MS = 15_000;
const IDLE_TIMEOUT_MS = 60_000;

/**
 * Returns `sendExport(response, options)`, which streams a file made from one database snapshot.
 * `options.openContent(snapshot)` returns the file's chunks as an async iterable. If that throws
 * midway, the connection is reset, so the client never receives a complete response.
 */
export function createExportSender({ database }) {
  const message = `The limit is ${MAX_RUNNING_EXPORT_COUNT} exports at a time`;
  const semaphore = withTimeout(
    new Semaphore(MAX_RUNNING_EXPORT_COUNT),
    QUEUE_TIMEOUT_MS,
    new RuleError('RATE_LIMITED', message, { minuteCount: 1 }),
  );

  return async function sendExport(response, { businessId, range, fileName, openContent }) {
    async function streamContent(snapshot) {
      const chunks = await openContent(snapshot);
      response.attachment(fileName).setTimeout(IDLE_TIMEOUT_MS);
      await pipeline(chunks, response);
    }

    try {
      await semaphore.runExclusive(() =>
        runWithSnapshot({ database, businessId, range }, streamContent),
      );
    } catch (error) {
      const isClientDisconnected = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!isClientDisconnected) throw error;
    }
  };
}
