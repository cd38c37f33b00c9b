import { DEFAULT_ROUTE_NAME } from '@pheri/domain/imports/importFields.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { FieldFrame } from '../../components/form/FieldFrame.js';
import { RecordSelectField } from '../../components/form/RecordSelectField.js';
import { SwitchField } from '../../components/form/SwitchField.js';
import { useRecords } from '../../hooks/storeHooks.js';

/** Chooses the sheet and, if no header was recognised, whether it has one. */
export function SheetOptions({ draft: { layout, options }, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      {layout.sheetNames.length > 1 && (
        <FieldFrame label={t('transfer.columns.sheet')}>
          <ChoiceChips
            wraps
            options={layout.sheetNames.map((value) => ({ value, label: value }))}
            value={layout.sheetName}
            onChange={(sheetName) => onChange({ sheetName, columnMapping: {}, hasHeader: true })}
          />
        </FieldFrame>
      )}
      {!layout.isHeaderRecognized && (
        <SwitchField
          label={t('transfer.columns.hasHeader')}
          hint={t('transfer.columns.hasHeaderHint')}
          value={options.hasHeader ?? true}
          onChange={(hasHeader) => onChange({ hasHeader })}
        />
      )}
      <AppText variant="caption" tone="muted">
        {t('transfer.columns.hint')}
      </AppText>
    </>
  );
}

/** Asks for what the rows do not say: a route for shops, or whether prices include GST. */
export function RowOptions({ draft: { layout, options, preview }, onChange }) {
  const { t } = useTranslation();
  const routes = useRecords('route');
  const { columnMapping } = layout;

  if (preview.rows.some((row) => row.defaultedFields?.includes('routeId'))) {
    return (
      <RecordSelectField
        isClearable
        label={t('transfer.preview.defaultRoute')}
        placeholder={DEFAULT_ROUTE_NAME}
        records={routes}
        value={options.defaultRouteId}
        onChange={(defaultRouteId) => onChange({ defaultRouteId })}
      />
    );
  }
  if ('pricePaise' in columnMapping && !('priceIncludesTax' in columnMapping)) {
    return (
      <SwitchField
        label={t('transfer.preview.pricesIncludeTax')}
        value={options.priceIncludesTax ?? false}
        onChange={(priceIncludesTax) => onChange({ priceIncludesTax })}
      />
    );
  }
  return null;
}
