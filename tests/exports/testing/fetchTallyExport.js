import { SaxesParser } from 'saxes';

const toPaise = (amountText) => Number(amountText.replace('.', ''));

/** Returns `xml` as `{ tag, attributes, text, children }` elements. Throws unless it is well-formed. */
function parseXml(xml) {
  const stack = [{ children: [], text: '' }];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const element = { tag: name, attributes, text: '', children: [] };
    stack.at(-1).children.push(element);
    stack.push(element);
  });
  parser.on('text', (text) => (stack.at(-1).text += text));
  parser.on('closetag', () => stack.pop());
  parser.write(xml).close();
  return stack[0];
}

function findAll(element, ...tags) {
  return element.children.flatMap((child) =>
    tags.includes(child.tag) ? [child] : findAll(child, ...tags),
  );
}

function readFields({ attributes, children }) {
  return { ...attributes, ...Object.fromEntries(children.map(({ tag, text }) => [tag, text])) };
}

function readVoucher(element) {
  const entryTags = ['LEDGERENTRIES.LIST', 'ALLLEDGERENTRIES.LIST', 'ACCOUNTINGALLOCATIONS.LIST'];
  const listFields = (...tags) => findAll(element, ...tags).map(readFields);
  return {
    ...readFields(element),
    entries: listFields(...entryTags).map((entry) => [entry.LEDGERNAME, toPaise(entry.AMOUNT)]),
    bills: listFields('BILLALLOCATIONS.LIST'),
    items: listFields('ALLINVENTORYENTRIES.LIST'),
  };
}

/** Downloads and parses a Tally export. A voucher's `entries` are `[ledger name, signed paise]`. */
export async function fetchTallyExport(client, query) {
  const response = await client.agent.get('/exports/tally').query(query).buffer().expect(200);
  const root = parseXml(response.text);
  return {
    messageTags: findAll(root, 'TALLYMESSAGE').map((message) => message.children[0].tag),
    units: findAll(root, 'UNIT').map(readFields),
    stockItems: findAll(root, 'STOCKITEM').map(readFields),
    ledgers: findAll(root, 'LEDGER').map(readFields),
    vouchers: findAll(root, 'VOUCHER').map(readVoucher),
  };
}
