import { PAISE_PER_RUPEE } from '@pheri/domain/common/money.js';
import XMLBuilder from 'fast-xml-builder';
import { toXmlText } from '../toXmlText.js';

const DEFAULT_UNIT = 'pcs';
const UNIT_PATTERN = /^([\p{Letter}\p{Mark}]+)\.?$/u;

export const ENVELOPE_START = `<?xml version="1.0" encoding="UTF-8"?>
<ENVELOPE><HEADER><TALLYREQUEST>Import Data</TALLYREQUEST></HEADER>
<BODY><IMPORTDATA><REQUESTDESC><REPORTNAME>All Masters</REPORTNAME></REQUESTDESC><REQUESTDATA>
`;
export const ENVELOPE_END = '</REQUESTDATA></IMPORTDATA></BODY></ENVELOPE>\n';

const xmlBuilder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressBooleanAttributes: false,
});

/** Returns a TALLYMESSAGE line for each of `messages`, in which `@` keys are attributes. */
export function formatMessages(messages) {
  return messages
    .map((message) => `${toXmlText(xmlBuilder.build({ TALLYMESSAGE: message }))}\n`)
    .join('');
}

export const formatAmount = (amountPaise) => (amountPaise / PAISE_PER_RUPEE).toFixed(2);

export const formatBoolean = (value) => (value ? 'Yes' : 'No');

export const formatTallyDate = (date) => date.replaceAll('-', '');

/** A quantity is a number and a unit in one text, so a unit such as '250 ml' would change it. */
export function formatUnit(unit) {
  return UNIT_PATTERN.exec(unit)?.[1].toLowerCase() ?? DEFAULT_UNIT;
}
