import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { DayBookSheet } from './DayBookSheet.js';
import { useReviewDecisions } from './useReviewDecisions.js';

/** The button of one `action` from `listReviewActions`. */
export function ReviewActionButton({ entry, action, fills }) {
  const { t } = useTranslation();
  const decisions = useReviewDecisions(entry);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { runAction: handleDayBookSelect } = useAsyncAction((dayBook) => {
    setIsSheetOpen(false);
    return decisions.approveIntoDayBook(dayBook);
  });

  const propsByAction = {
    approve: { mode: 'filled', icon: 'check', onPress: decisions.approveEntry },
    chooseDayBook: { mode: 'filled', onPress: () => setIsSheetOpen(true) },
    retry: { onPress: decisions.retryEntry },
    adjustStock: { onPress: decisions.adjustStock },
    edit: { onPress: decisions.editEntry },
    discard: { onPress: decisions.discardEntry },
  };

  return (
    <>
      <AppButton fills={fills} label={t(`review.actions.${action}`)} {...propsByAction[action]} />
      {isSheetOpen && (
        <DayBookSheet
          authorId={entry.createdBy}
          onSelect={handleDayBookSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
