const LIMIT_KEYS = { too_small: 'min', too_big: 'max' };

function getValueKind({ origin, path }) {
  const field = String(path.at(-1));
  if (origin === 'string') return 'Length';
  if (field.endsWith('Paise')) return 'Amount';
  return field.endsWith('Bp') ? 'Percent' : 'Number';
}

/** Returns the sentence shown under a form field for a zod `issue` parsed with `reportInput`. */
export function describeIssue(t, issue) {
  const { code, input, params } = issue;
  if (params?.rule) return t(`validation.${params.rule}`, { replace: params });
  if (Number.isNaN(input)) return t(`validation.invalid${getValueKind(issue)}`);
  if (input === undefined || input === null || input === '') return t('validation.required');
  if (issue.format === 'email') return t('validation.email');
  if (code in LIMIT_KEYS) {
    return t(`validation.${LIMIT_KEYS[code]}${getValueKind(issue)}`, {
      limit: issue.minimum ?? issue.maximum,
    });
  }
  return t('validation.invalid');
}
