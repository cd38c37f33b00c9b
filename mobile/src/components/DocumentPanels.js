import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../hooks/storeHooks.js';
import { AppText } from './AppText.js';
import { Column, Row } from './Flex.js';
import { Panel } from './Panel.js';
import { SummaryLine } from './SummaryLine.js';

function Party({ label, name, details }) {
  return (
    <Column fills gap={2}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText variant="strong">{name}</AppText>
      {details.filter(Boolean).map((detail) => (
        <AppText key={detail} variant="caption" tone="muted">
          {detail}
        </AppText>
      ))}
    </Column>
  );
}

/** The two parties of a sale or credit note. Opens the ledger of a customer that the user has. */
export function PartiesPanel({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { customerId } = document;
  const customer = useRecord('customer', customerId);
  const openLedger = () => navigation.navigate('CustomerLedger', { customerId });

  return (
    <Panel onPress={customer && openLedger}>
      <Row align="flex-start">
        <Party
          label={t('invoices.from')}
          name={document.supplierName}
          details={[document.supplierAddress, document.supplierGstin]}
        />
        <Party
          label={t('invoices.to')}
          name={document.customerName}
          details={[document.customerAddress, document.customerGstin]}
        />
      </Row>
    </Panel>
  );
}

export function TotalsPanel({ lines }) {
  return (
    <Panel isTinted gap={6}>
      {lines.map((line) => (
        <SummaryLine key={line.label} {...line} />
      ))}
    </Panel>
  );
}

function describeOverride(t, { code, byUserName, reason }) {
  const check = t([`invoices.overrideChecks.${code}`, 'invoices.overrideChecks.default']);
  return [t('invoices.override', { check, byUserName }), reason];
}

/** Lists each `[label, value]` of `details` that has a value, and then the `overrides`. */
export function DetailsPanel({ details, overrides }) {
  const { t } = useTranslation();
  const shownDetails = [
    ...details.filter(([, value]) => value),
    ...overrides.map((override) => describeOverride(t, override)),
  ];
  if (shownDetails.length === 0) return null;

  return (
    <Panel>
      {shownDetails.map(([label, value], index) => (
        <Column key={index} accessible gap={2}>
          <AppText variant="label" tone="muted">
            {label}
          </AppText>
          <AppText>{value}</AppText>
        </Column>
      ))}
    </Panel>
  );
}
