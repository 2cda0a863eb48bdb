import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The text of each page. */
export async function pagesOf(bytes) {
  const pdf = await getDocument(new Uint8Array(bytes)).promise;
  const pages = Array.from({ length: pdf.numPages }, async (_, index) => {
    const { items } = await (await pdf.getPage(index + 1)).getTextContent();
    return items
      .map(({ str }) => str)
      .join(' ')
      .replace(/\s+/g, ' ');
  });
  return Promise.all(pages);
}
