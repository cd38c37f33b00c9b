const FILE_TEXTS = {
  products: `Item name,Category,Sale price,Purchase price,GST,Stock,HSN
Rusk 200 g,Bakery,38.50,34,5%,120,190540
Jaggery 1 kg,Staples,62,55,0%,12.5,1701
Incense Sticks,Home,,18,5%,48,33`,
  customers: `Party name,Mobile,Beat,Balance
Omkar Traders,5550100901,Station Road,"4,320 Dr"
नवदुर्गा किराना,5550100902,,500 Cr`,
};

function buildScreenStop(name, screenName, params) {
  return { name, login: 'admin', openScreen: ({ navigate }) => navigate(screenName, params) };
}

/** Returns a stop that previews a file, and then presses each of `listLabels(t)`. */
function buildPreviewStop(name, kind, listLabels) {
  async function openScreen({ page, navigate, pressControl, t }) {
    await navigate('Import', { kind });
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressControl(t('transfer.start.pick')),
    ]);
    const buffer = Buffer.from(FILE_TEXTS[kind]);
    await fileChooser.setFiles({ name: `${kind}.csv`, mimeType: 'text/csv', buffer });
    for (const label of listLabels(t)) await pressControl(label);
  }
  return { name, login: 'admin', openScreen };
}

export const TRANSFER_STOPS = [
  buildScreenStop('import-export', 'ImportExport'),
  buildScreenStop('import', 'Import', { kind: 'products' }),
  buildPreviewStop('import-products', 'products', (t) => [t('transfer.tabs.rows')]),
  buildPreviewStop('import-customers', 'customers', (t) => [t('transfer.tabs.rows')]),
  buildPreviewStop('import-columns', 'products', (t) => [t('transfer.tabs.columns')]),
  buildPreviewStop('import-column-sheet', 'products', (t) => [
    t('transfer.tabs.columns'),
    'Purchase price',
  ]),
  buildPreviewStop('import-errors', 'products', (t) => [
    t('transfer.tabs.errors', { errorCount: 2 }),
  ]),
  buildScreenStop('tally-export', 'TallyExport'),
  buildScreenStop('tally-names', 'TallyNames'),
  buildScreenStop('gstr1-export', 'Gstr1Export'),
];
