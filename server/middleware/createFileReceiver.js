import { RuleError } from '@pheri/domain/common/RuleError.js';
import multer from 'multer';

const MAX_FIELD_COUNT = 10;
const BYTES_PER_MB = 1024 * 1024;

function describeUploadError(error, maxBytes) {
  if (error.code !== 'LIMIT_FILE_SIZE') {
    return new RuleError('INVALID_PAYLOAD', `Malformed multipart body: ${error.message}`);
  }
  const maxMb = maxBytes / BYTES_PER_MB;
  return new RuleError('INVALID_PAYLOAD', `file exceeds the limit of ${maxMb} MB`, {
    cause: 'fileTooLarge',
    maxMb,
  });
}

/** Returns middleware that requires a multipart `file` of at most `maxBytes`, held in memory. */
export function createFileReceiver(maxBytes) {
  const parseMultipart = multer({ limits: { fileSize: maxBytes, fields: MAX_FIELD_COUNT } }).single(
    'file',
  );

  return function receiveFile(request, response, next) {
    parseMultipart(request, response, (error) => {
      if (error) next(describeUploadError(error, maxBytes));
      else if (!request.file) {
        next(new RuleError('INVALID_PAYLOAD', 'file: Expected a multipart file'));
      } else next();
    });
  };
}
