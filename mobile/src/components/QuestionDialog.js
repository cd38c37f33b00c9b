import { MAX_NOTE_LENGTH } from '@pheri/domain/common/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Modal, useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/theme.js';
import { AppButton } from './AppButton.js';
import { AppText } from './AppText.js';
import { ChoiceChips } from './ChoiceChips.js';
import { Row } from './Flex.js';
import { TextField } from './form/TextField.js';
import { ScrollBody } from './ScrollBody.js';

/** Returns the options of the question that precedes discarding typed input. */
export function buildDiscardQuestion(t) {
  return {
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  };
}

/** Calls `onAnswer` with null if the user declines, and otherwise with the reason, which may be ''. */
export function QuestionDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  needsReason,
  suggestions = [],
  onAnswer,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [reason, setReason] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isReasonMissing = needsReason && !reason.trim();

  function handleConfirm() {
    setHasSubmitted(true);
    if (!isReasonMissing) onAnswer(reason.trim());
  }

  return (
    <Modal
      visible
      dismissable={!reason}
      dismissableBackButton
      onDismiss={() => onAnswer(null)}
      overlayAccessibilityLabel={t('common.close')}
      style={needsReason && styles.aboveKeyboard}
      contentContainerStyle={[styles.dialog, { backgroundColor: colors.card }]}
    >
      <ScrollBody>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {Boolean(message) && <AppText tone="muted">{message}</AppText>}
        {needsReason && (
          <TextField
            label={t('common.reason')}
            value={reason}
            onChange={setReason}
            maxLength={MAX_NOTE_LENGTH}
            errorMessage={hasSubmitted && isReasonMissing ? t('validation.required') : undefined}
            onSubmitEditing={handleConfirm}
          />
        )}
        {suggestions.length > 0 && (
          <ChoiceChips
            options={suggestions.map((label) => ({ value: label, label }))}
            value={reason}
            onChange={setReason}
          />
        )}
        <Row align="stretch">
          <AppButton
            fills
            label={cancelLabel ?? t('common.goBack')}
            onPress={() => onAnswer(null)}
          />
          <AppButton
            fills
            mode={isDestructive ? 'outlined' : 'filled'}
            tone="error"
            label={confirmLabel}
            onPress={handleConfirm}
          />
        </Row>
      </ScrollBody>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    margin: SPACING.gutter,
    padding: SPACING.tiny,
    borderRadius: RADIUS.sheet,
    maxHeight: '90%',
  },
  aboveKeyboard: { justifyContent: 'flex-start' },
});
