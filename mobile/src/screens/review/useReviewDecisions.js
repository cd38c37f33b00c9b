import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { describeError } from '../../locales/describeError.js';

function getEditDestination({ id: reviewItemId, entity, payload }) {
  const { dayBookId, customerId, saleId } = payload;
  if (entity === 'creditNote') return ['NewReturn', { saleId, customerId, reviewItemId }];
  const name = entity === 'sale' ? 'NewSale' : 'NewCollection';
  return [name, { dayBookId, customerId, reviewItemId }];
}

/** Returns the functions that act on an open review `entry`. Decisions go through the outbox. */
export function useReviewDecisions(entry) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, syncEngine } = useClient();
  const { askReason } = useDialogs();
  const listSuggestions = (key) => Object.values(t(key, { returnObjects: true }));

  /** Queues a decision, and confirms it if the server applies it at once. */
  async function saveDecision(fields) {
    const payload = { id: entry.id, ...fields };
    await store.saveItem({ entity: 'reviewItem', op: 'update', payload });
    await syncEngine.runSync();
    const status = store.getState().tables.reviewItem.getRecord(entry.id)?.status;
    if (status === payload.status) showToast(t(`review.done.${status}`));
  }

  async function approveEntry() {
    const reason = await askReason({
      title: t('review.approveTitle'),
      message: `${describeError(t, entry)}\n\n${t('review.approveMessage')}`,
      confirmLabel: t('review.actions.approve'),
      suggestions: listSuggestions('review.approveReasons'),
    });
    if (reason !== null) await saveDecision({ status: 'accepted', reason });
  }

  async function approveIntoDayBook({ id: dayBookId, routeName, date }) {
    const reason = await askReason({
      title: t('review.approveTitle'),
      message: t('review.moveMessage', { routeName, date }),
      confirmLabel: t('review.actions.approve'),
      suggestions: listSuggestions('review.moveReasons'),
    });
    if (reason !== null) await saveDecision({ status: 'accepted', reason, dayBookId });
  }

  async function discardEntry() {
    const { receivedPaise } = entry;
    const reason = await askReason({
      title: t('review.discardTitle'),
      message:
        receivedPaise > 0
          ? t('review.discardMoneyMessage', { receivedPaise })
          : t('review.discardMessage'),
      confirmLabel: t('review.actions.discard'),
      suggestions: listSuggestions('review.discardReasons'),
      isDestructive: true,
    });
    if (reason !== null) await saveDecision({ status: 'discarded', reason });
  }

  return {
    approveEntry,
    approveIntoDayBook,
    discardEntry,
    retryEntry: () => saveDecision({ status: 'accepted' }),
    editEntry: () => navigation.navigate(...getEditDestination(entry)),
    adjustStock: () =>
      navigation.navigate('StockAdjustment', { productId: entry.details.productId }),
  };
}
