// File systems allow 255 bytes, and a Devanagari character takes 3.
const MAX_STEM_LENGTH = 60;
const DEFAULT_STEM = 'Pheri';
const EXTENSION_PATTERN = /\.[a-z0-9]{1,8}$/i;
const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N} ._()-]+/gu;
const OUTER_PUNCTUATION_PATTERN = /^[ .-]+|[ .-]+$/g;

/** Returns `fileName` as one path segment that is valid on Android and iOS, with its extension. */
export function sanitizeFileName(fileName) {
  const extension = fileName.match(EXTENSION_PATTERN)?.[0] ?? '';
  const stem = fileName.replace(EXTENSION_PATTERN, '').replace(UNSAFE_CHARACTERS_PATTERN, '-');
  const shortStem = [...stem].slice(0, MAX_STEM_LENGTH).join('');
  return (shortStem.replace(OUTER_PUNCTUATION_PATTERN, '') || DEFAULT_STEM) + extension;
}
