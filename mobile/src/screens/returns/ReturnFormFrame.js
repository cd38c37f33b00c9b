import { sumBy } from '@pheri/domain/common/lists.js';
import { formatMoney } from '@pheri/domain/common/money.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Column } from '../../components/Flex.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useServices } from '../../context/RuntimeContext.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useNewId } from '../../hooks/useNewId.js';
import { useSaveWithApproval } from '../../hooks/useSaveWithApproval.js';
import { describeError } from '../../locales/describeError.js';
import { replaceScreens } from '../../navigation/replaceScreens.js';

const DAMAGED_REASON_NAMES = ['damaged', 'expired'];
const SALEABLE_REASON_NAMES = ['notSelling', 'wrongItem'];

/**
 * The screen around the goods of a return. It shows the credit, asks for the reason, and saves
 * `fields` as a credit note, unless there is a `validationMessage`. `resentPayload` is that of the
 * review item being edited.
 */
export function ReturnFormFrame({
  subtitle,
  fields,
  totalPaise,
  validationMessage,
  isDirty,
  resentPayload,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getNow } = useServices();
  const { askReason } = useDialogs();
  const saveWithApproval = useSaveWithApproval();
  const runUnguarded = useDiscardGuard(isDirty);
  const newId = useNewId();
  const [lastReason, setLastReason] = useState(resentPayload?.reason);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState(null);
  const inputMessage = fields.lines.length === 0 ? t('returns.noQuantity') : validationMessage;

  function askReturnReason() {
    const saleableQty = sumBy(fields.lines, (line) => (line.isSaleable ? line.qty : 0));
    const damagedQty = sumBy(fields.lines, (line) => line.qty) - saleableQty;
    const reasonNames = damagedQty > 0 ? DAMAGED_REASON_NAMES : SALEABLE_REASON_NAMES;
    const usualReasons = reasonNames.map((name) => t(`returns.reasons.${name}`));
    return askReason({
      title: t('returns.confirmTitle', { totalPaise }),
      message: t('returns.confirmMessage', { saleableQty, damagedQty }),
      confirmLabel: t('returns.confirm'),
      suggestions: [...new Set([lastReason, ...usualReasons])].filter(Boolean),
    });
  }

  async function saveReturn(reason) {
    const payload = { id: newId, createdAt: getNow(), ...resentPayload, ...fields, reason };
    const outcome = await saveWithApproval([{ entity: 'creditNote', op: 'create', payload }]);
    if (outcome === 'declined') return;
    const creditNoteRoute = {
      name: 'CreditNoteView',
      params: { creditNoteId: payload.id, isNew: true },
    };
    replaceScreens(navigation, ['NewReturn'], outcome === 'saved' ? [creditNoteRoute] : []);
  }

  async function handleSubmit() {
    setHasSubmitted(true);
    setSaveError(null);
    if (inputMessage) return;
    const reason = await askReturnReason();
    if (reason === null) return;
    setLastReason(reason);
    await runUnguarded(() => saveReturn(reason)).catch(setSaveError);
  }

  const saveMessage = saveError && describeError(t, saveError);
  return (
    <StackScreen title={t('returns.title')} subtitle={subtitle}>
      {children}
      <ActionBar errorMessage={hasSubmitted && (inputMessage || saveMessage)}>
        <Column fills accessible gap={0} aria-live="polite">
          <AppText variant="caption" tone="muted">
            {t('returns.credit')}
          </AppText>
          <AppText variant="title">{formatMoney(totalPaise)}</AppText>
        </Column>
        <AppButton
          fills
          mode="filled"
          icon="check"
          label={t('returns.save')}
          onPress={handleSubmit}
        />
      </ActionBar>
    </StackScreen>
  );
}
