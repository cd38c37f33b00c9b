import { getPlausibleTime } from '@pheri/domain/business/entryTime.js';
import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { formatShortMoney } from '@pheri/domain/common/money.js';
import { readItemDetails } from '@pheri/domain/review/readItemDetails.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Column, Row } from '../../components/Flex.js';
import { SPACING } from '../../constants/theme.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { useItemTitle } from '../../hooks/useItemTitle.js';
import { useToday } from '../../hooks/useToday.js';
import { joinDetails } from '../../locales/joinDetails.js';

function describeEntryTime(t, entry, today) {
  const { createdAt, occurredAt, at } = readItemDetails(entry.payload);
  const time = getPlausibleTime(entry, createdAt ?? occurredAt ?? at ?? undefined);
  if (toIndiaDate(time) === today) return t('review.todayAt', { time });
  return t('format.dateAndTime', { value: time });
}

/** What a review `entry` is, who made it, where and when, and its value. */
export function ReviewHeading({ entry, children }) {
  const { t } = useTranslation();
  const today = useToday();
  const title = useItemTitle(entry);
  const author = useRecord('user', entry.createdBy);
  const dayBook = useRecord('dayBook', entry.dayBookId);

  return (
    <Column gap={2}>
      <Row gap={SPACING.tiny}>
        <Column fills>
          <AppText variant="strong">{title}</AppText>
        </Column>
        {entry.amountPaise > 0 && (
          <AppText variant="strong">{formatShortMoney(entry.amountPaise)}</AppText>
        )}
        {children}
      </Row>
      <AppText variant="caption" tone="muted">
        {joinDetails(author?.name, dayBook?.routeName, describeEntryTime(t, entry, today))}
      </AppText>
    </Column>
  );
}
