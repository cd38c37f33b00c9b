// Reads the argument of `share.sharePdf` as JSON from stdin, and writes the PDF to stdout.
import { json } from 'node:stream/consumers';
import { launchChromium } from './launchChromium.js';

const POINTS_PER_INCH = 72;

const { html, widthPt, heightPt } = await json(process.stdin);
const browser = await launchChromium();
try {
  const page = await browser.newPage();
  await page.setContent(html);
  const size = {
    width: `${widthPt / POINTS_PER_INCH}in`,
    height: `${heightPt / POINTS_PER_INCH}in`,
  };
  process.stdout.write(await page.pdf(size));
} finally {
  await browser.close();
}
