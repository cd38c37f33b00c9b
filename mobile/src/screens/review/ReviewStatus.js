import { RESENT_REASON } from '@pheri/domain/review/closeReviewItem.js';
import { canOverride } from '@pheri/domain/review/overrides.js';
import { getReviewAdvice } from '@pheri/domain/review/reviewActions.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Notice } from '../../components/Notice.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { useCurrentUser, useRecord } from '../../hooks/storeHooks.js';
import { describeError } from '../../locales/describeError.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { isAwaitingDecision } from './useReviewActions.js';

const CODE_ICONS = {
  CREDIT_LIMIT_EXCEEDED: 'credit-card-off-outline',
  DAY_BOOK_CLOSED: 'lock-outline',
  DISCOUNT_NOT_ALLOWED: 'sale-outline',
  INSUFFICIENT_STOCK: 'package-variant-remove',
  PRICE_NOT_ALLOWED: 'tag-outline',
};

/** Returns the colour of `entry`: 'warning' while open means that a manager can approve it. */
export function getReviewTone({ status, code }) {
  if (status === 'accepted') return 'success';
  if (status === 'discarded') return 'brand';
  return canOverride('manager', code) ? 'warning' : 'error';
}

function describeReceived(t, { receivedPaise, paymentMode }) {
  if (receivedPaise === 0) return t('review.nothing');
  return t(`review.receivedBy.${paymentMode}`, { receivedPaise });
}

function describeDecision(t, { status, decisionReason: reason }) {
  if (reason === RESENT_REASON) return t('review.decisions.resent');
  return reason ? t(`review.decisions.${status}`, { reason }) : t('review.decisions.retried');
}

function ReceivedLine({ entry }) {
  const { t } = useTranslation();
  if (!entry.paymentMode) return null;
  return <SummaryLine label={t('review.received')} value={describeReceived(t, entry)} />;
}

function DecidedStatus({ entry }) {
  const { t } = useTranslation();
  const decider = useRecord('user', entry.decidedBy);
  const decision = joinDetails(decider?.name, t('format.dateAndTime', { value: entry.decidedAt }));

  return (
    <>
      <AppText variant="caption" tone="muted">
        {describeError(t, entry)}
      </AppText>
      <ReceivedLine entry={entry} />
      <Notice
        tone={getReviewTone(entry)}
        icon={entry.status === 'discarded' ? 'close-circle-outline' : undefined}
        message={`${describeDecision(t, entry)}\n${decision}`}
      />
    </>
  );
}

/** Why `entry` was refused, the money received with it, and what happens or happened next. */
export function ReviewStatus({ entry, children }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (entry.status !== 'open') return <DecidedStatus entry={entry} />;

  return (
    <>
      <Notice
        tone={getReviewTone(entry)}
        icon={CODE_ICONS[entry.code]}
        message={describeError(t, entry)}
      />
      <ReceivedLine entry={entry} />
      {children}
      {isAwaitingDecision(entry) ? (
        <AppText variant="caption" tone="muted">
          {t(`review.advice.${getReviewAdvice(user, entry)}`)}
        </AppText>
      ) : (
        <Notice
          icon="cloud-upload-outline"
          message={t(`review.waiting.${entry.queuedAction ?? 'unsent'}`)}
        />
      )}
    </>
  );
}
