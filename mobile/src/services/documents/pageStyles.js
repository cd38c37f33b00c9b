// Widths are relative, since WebKit prints a CSS pixel slightly larger than Chromium does.

const BASE_STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body {
    font-family: Roboto, -apple-system, 'Noto Sans Devanagari', sans-serif;
    line-height: 1.35;
    color: #000;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
    -webkit-print-color-adjust: exact;
  }
  table { width: 100%; border-collapse: collapse; font-size: inherit; }
  th, td { text-align: left; vertical-align: top; }
  th { overflow-wrap: normal; }
  tr, .unbroken { break-inside: avoid; }
  .numeric { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .unwrapped { white-space: nowrap; }
  .multiline { white-space: pre-line; }
  .total { font-weight: 700; }
  .upi svg { display: block; }
  @supports not (-webkit-touch-callout: none) { .ios-header { display: none; } }
`;

export const A4_STYLES = `${BASE_STYLES}
  @page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; } }
  body { font-size: 9pt; }
  h1 { font-size: 16pt; line-height: 1.2; color: #4a4a6a; margin-bottom: 3pt; }
  h2 { font-size: 14pt; line-height: 1.3; margin-bottom: 3pt; }
  h3 { font-size: 8pt; color: #555; margin-bottom: 2pt; }
  section { margin-top: 12pt; }
  header { display: flex; gap: 18pt; padding-bottom: 10pt; border-bottom: 1.5pt solid #4a4a6a; }
  header > * { flex: 1; }
  header > :last-child { text-align: right; }
  .columns { display: flex; gap: 24pt; }
  .columns > * { flex: 1; }
  .muted { color: #555; font-size: 8pt; }
  .name { font-size: 11pt; font-weight: 700; }
  .grid th, .grid td { padding: 4pt 5pt; border-bottom: 0.5pt solid #ccc; }
  .grid th { background: #e8e8f0; color: #33334d; font-size: 8pt; vertical-align: bottom; }
  .grid .total td { border-top: 1pt solid #4a4a6a; border-bottom: 1pt solid #4a4a6a; }
  .summary td { padding: 2pt 5pt; }
  .summary .total td { padding: 4pt 5pt; font-size: 11pt; background: #e8e8f0; }
  .upi { display: flex; align-items: center; gap: 6pt; }
  .upi svg { flex: none; width: 30mm; height: 30mm; }
`;

// A thermal printer has no greys.
export const ROLL_STYLES = `${BASE_STYLES}
  body { font-size: 8pt; line-height: 1.25; }
  h1 { font-size: 11pt; }
  h2 { font-size: 10pt; }
  h3 { font-size: 7.5pt; font-weight: 400; }
  header { text-align: center; }
  section, header > :last-child { margin-top: 4pt; padding-top: 4pt; border-top: 0.75pt dashed; }
  .columns > * + * { margin-top: 4pt; }
  .muted { font-size: 7.5pt; }
  .name { font-size: 9pt; font-weight: 700; }
  .grid { font-size: 7.5pt; }
  .grid th, .grid .total td { border-bottom: 0.5pt solid; }
  th, td { padding: 0.5pt 0; }
  td + td, th + th { padding-left: 3pt; }
  .summary .total td { padding-top: 2pt; padding-bottom: 2pt; font-size: 10pt; }
  .upi { text-align: center; }
  .upi svg { width: 36mm; height: 36mm; margin: auto; }
`;
