import pTimeout from 'p-timeout';
import {generatePDF} from 'react-native-html-to-pdf';

// The iOS module has no failure callback. Android's own limit is 30 s.
const TIMEOUT_MS = 35000;

// iOS only: the defaults are a beige page with 10 points of padding and no backgrounds.
const PAGE_OPTIONS = {bgColor: '#FFFFFF', padding: 0, shouldPrintBackgrounds: true};

async function printHtml({html, pageWidthPt, pageHeightPt}) {
  // A fresh name keeps an earlier file from passing for the output of a write that failed.
  const options = {...PAGE_OPTIONS, html, width: pageWidthPt, height: pageHeightPt, fileName: `report-${Date.now()}`};
  const {filePath, numberOfPages} = await pTimeout(generatePDF(options), {milliseconds: TIMEOUT_MS});
  if (!filePath) {
    throw new Error('generatePDF resolved without a filePath');
  }
  return {uri: `file://${filePath}`, pageCount: Number(numberOfPages)};
}

/** Returns an adapter that prints one document at a time, because the native module holds a single promise. */
export function createPdfGenerator() {
  let queue = Promise.resolve();
  return {
    generatePdf(document) {
      const result = queue.then(() => printHtml(document));
      queue = Promise.allSettled([result]);
      return result;
    },
  };
}
