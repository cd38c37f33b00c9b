import { AppText } from '../AppText.js';
import { Column } from '../Flex.js';

/** Puts a label above an input, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, fills, children }) {
  const footnote = errorMessage || hint;
  return (
    <Column gap={6} fills={fills}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      {children}
      {Boolean(footnote) && (
        <AppText variant="caption" tone={errorMessage ? 'error' : 'muted'} aria-live="polite">
          {footnote}
        </AppText>
      )}
    </Column>
  );
}
