import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { isDeepStrictEqual } from 'node:util';
import { getDocumentProxy } from 'unpdf';

const STYLE_FILES = [
  './handbook.css',
  '@expo-google-fonts/rubik/400Regular/Rubik_400Regular.ttf',
  '@expo-google-fonts/rubik/600SemiBold/Rubik_600SemiBold.ttf',
];

/** Writes the files that the HTML of renderHandbook refers to. */
export async function writePageFiles(directory, images) {
  for (const specifier of STYLE_FILES) {
    await copyFile(
      new URL(import.meta.resolve(specifier)),
      path.join(directory, path.basename(specifier)),
    );
  }
  for (const { fileName, bytes } of images) await writeFile(path.join(directory, fileName), bytes);
}

/** Runs in the page. Splitting a table by estimated widths can leave one slightly too wide. */
function shrinkWideTables() {
  const tables = [...document.querySelectorAll('.data')];
  const scales = tables.map((table) => {
    const { paddingLeft, paddingRight } = getComputedStyle(table.parentElement);
    const width =
      table.parentElement.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return width / table.offsetWidth;
  });
  tables.forEach((table, index) => {
    if (scales[index] < 0.99) table.style.zoom = scales[index];
  });
}

/** Runs in the page. A number's width only grows, so repeated printing reaches a fixed layout. */
function fillPageNumbers(pageNumbers) {
  for (const link of document.querySelectorAll('.page')) {
    link.textContent = pageNumbers[link.hash.slice(1)];
    link.style.width = `${Math.max(link.textContent.length, parseFloat(link.style.width) || 0)}ch`;
  }
}

/** Chromium records the page of each link target as a named destination of the PDF. */
async function printPage(page) {
  const bytes = await page.pdf({ preferCSSPageSize: true, printBackground: true });
  const pdf = await getDocumentProxy(Uint8Array.from(bytes));
  const pageNumbers = {};
  for (const [anchor, [pageReference]] of Object.entries(await pdf.getDestinations())) {
    pageNumbers[anchor] = (await pdf.getPageIndex(pageReference)) + 1;
  }
  return { bytes, pageNumbers, pageCount: pdf.numPages };
}

/** Prints `html` until the page numbers in it are right. Resolves to `{ bytes, pageCount }`. */
export async function printPdf(page, directory, html) {
  const htmlPath = path.join(directory, 'handbook.html');
  await writeFile(htmlPath, html);
  await page.goto(pathToFileURL(htmlPath).href, { timeout: 0 });
  await page.evaluate(() => document.fonts.ready);
  await page.evaluate(shrinkWideTables);

  let result = await printPage(page);
  let filledPageNumbers;
  while (!isDeepStrictEqual(result.pageNumbers, filledPageNumbers)) {
    filledPageNumbers = result.pageNumbers;
    await page.evaluate(fillPageNumbers, filledPageNumbers);
    result = await printPage(page);
  }
  return result;
}
