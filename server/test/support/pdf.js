import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A maker's PDF. Each page is its text, or a function that draws it. */
export function pdfOf(pages, options) {
  const doc = new PDFDocument({ autoFirstPage: false, ...options });
  for (const page of pages) {
    doc.addPage();
    if (typeof page === 'function') page(doc);
    else doc.text(page);
  }
  doc.end();
  return buffer(doc);
}
