import { describeError } from './describeError.js';

/** Returns the `{ title, body }` that announce `rejections`; see `watchRejections`. */
export function describeRejections(t, rejections) {
  const [rejection] = rejections;
  const count = rejections.length;
  if (count > 1) {
    return { title: t('review.rejected', { count }), body: t('review.rejectedHint') };
  }

  const body = describeError(t, rejection);
  if (rejection.item.entity !== 'reviewItem') {
    return { title: t('review.rejected', { count }), body };
  }
  const isDecided = rejection.details?.cause === 'alreadyDecided';
  return { title: isDecided ? t('review.decisionIgnored') : t('review.rejectedAgain'), body };
}
