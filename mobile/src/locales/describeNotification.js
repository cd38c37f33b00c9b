import { RESENT_REASON } from '@pheri/domain/review/closeReviewItem.js';

/** Returns a notification's `{ title, body }`. A type that this build lacks keeps the server's text. */
export function describeNotification(t, { type, params, title, body }) {
  const reason = params.reason === RESENT_REASON ? t('review.decisions.resent') : params.reason;
  return {
    title: t(`notificationTypes.${type}.title`, { defaultValue: title }),
    body: t(`notificationTypes.${type}.body`, {
      defaultValue: body,
      replace: { ...params, reason },
    }),
  };
}
