export interface PdfContent {
  /** The text of all pages, with each run of white space reduced to one space. */
  text: string;
  pageTexts: string[];
  pageCount: number;
  imageCount: number;
}

export async function readPdf(bytes: Uint8Array): Promise<PdfContent> {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  // pdf.js takes ownership of the array, and refuses a Buffer.
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pageTexts: string[] = [];
  let imageCount = 0;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const texts = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''));
    pageTexts.push(texts.join('').replace(/\s+/g, ' ').trim());
    const { fnArray } = await page.getOperatorList();
    imageCount += fnArray.filter((operator) => operator === OPS.paintImageXObject).length;
  }
  await pdf.destroy();
  return { text: pageTexts.join(' '), pageTexts, pageCount: pageTexts.length, imageCount };
}
