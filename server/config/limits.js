import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_UNPACKED_BYTES,
  MAX_MEDIA_BYTES,
  MAX_PUSH_BYTES,
  MAX_PUSH_ITEM_COUNT,
} from '@pheri/domain/common/limits.js';

const MS_PER_MINUTE = 60 * 1000;

export const DEFAULT_LIMITS = {
  maxPushItemCount: MAX_PUSH_ITEM_COUNT,
  maxPushBytes: MAX_PUSH_BYTES,
  maxPullRecordCount: 1000,
  maxPullBytes: 500_000,
  maxMediaBytes: MAX_MEDIA_BYTES,
  maxImportBytes: MAX_IMPORT_BYTES,
  maxImportUnpackedBytes: MAX_IMPORT_UNPACKED_BYTES,
  maxImportRowCount: MAX_IMPORT_ROW_COUNT,
  maxImportColumnCount: 256,
  maxImportErrorCount: 100_000,
  maxImportHeapMb: 1024,
  maxConcurrentImportCount: 2,
  importParseTimeoutMs: 30_000,
  historyPageSize: 100,
  maxFailedSignInCount: 10,
  failedSignInWindowMs: 15 * MS_PER_MINUTE,
  maxRegistrationCount: 30,
  registrationWindowMs: 60 * MS_PER_MINUTE,
  accessTokenLifetimeS: 15 * 60,
  refreshTokenLifetimeMs: 60 * 24 * 60 * MS_PER_MINUTE,
  bcryptCost: 10,
};
