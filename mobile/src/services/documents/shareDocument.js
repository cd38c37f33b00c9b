import { renderPage } from './renderPage.js';

/** Prints `document` (see `renderPage`) to a PDF, and opens the share sheet of the `share` service. */
export function shareDocument(share, document) {
  return share.sharePdf(renderPage(document));
}
