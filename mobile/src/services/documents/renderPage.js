import { html, trustMarkup } from './html.js';
import { A4_STYLES, ROLL_STYLES } from './pageStyles.js';

const POINTS_PER_MM = 72 / 25.4;
const DEFAULT_ROLL_LENGTH_MM = 120;

const PAPERS = {
  a4: { widthMm: 210, heightMm: 297, marginMm: 12, styles: A4_STYLES },
  a4Landscape: { widthMm: 297, heightMm: 210, marginMm: 12, styles: A4_STYLES },
  // A 58 mm printer prints on the middle 48 mm.
  '58mm': { widthMm: 58, marginMm: 5, styles: ROLL_STYLES },
};

const convertToPoints = (lengthMm) => Math.round(lengthMm * POINTS_PER_MM);

/**
 * Returns the argument of `share.sharePdf` for a document whose `body` is an `html` result. `title`
 * names the file, `styles` is further CSS, and `rollLengthMm` is the length of a 58 mm page.
 */
export function renderPage({
  title,
  body,
  styles = '',
  paperSize = 'a4',
  rollLengthMm = DEFAULT_ROLL_LENGTH_MM,
}) {
  const paper = PAPERS[paperSize];
  const marginPt = convertToPoints(paper.marginMm);
  const styleSheet = `<style>@page { margin: ${marginPt}pt; } ${paper.styles} ${styles}</style>`;
  const page = html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${trustMarkup(styleSheet)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;

  return {
    html: String(page),
    fileName: `${title}.pdf`,
    widthPt: convertToPoints(paper.widthMm),
    heightPt: convertToPoints(paper.heightMm ?? rollLengthMm),
    marginPt,
  };
}
