import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form/FormSheet.js';

/** A FormSheet that also submits when it is closed, so nothing typed is lost. */
export function TermsSheet({ form, onSubmit, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <FormSheet
      keepsInputOnClose
      form={form}
      submitLabel={t('common.done')}
      onSubmit={onSubmit}
      onClose={() => form.handleSubmit(onSubmit)()}
      {...sheetProps}
    />
  );
}
