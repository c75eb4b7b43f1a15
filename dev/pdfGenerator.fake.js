const PDF_HEADER = '%PDF-1.4\n';
const PDF_TRAILER = '\n%%EOF\n';

/** Returns the HTML that the fake generator wrapped in `fileText`. */
export function extractHtml(fileText) {
  return fileText.slice(PDF_HEADER.length, -PDF_TRAILER.length);
}

/** Fakes the PDF library. Its file is the HTML between a PDF's first and last lines, which the fake viewer shows. */
export function createFakePdfGenerator({calls, switches}, fileSystem) {
  return {
    async generatePdf(options) {
      calls.pdf.push(options);
      if (switches.isPdfStalled) {
        await new Promise(() => {});
      }
      const bytes = new TextEncoder().encode(PDF_HEADER + options.html + PDF_TRAILER);
      return {
        uri: fileSystem.writeTemporaryFile('report.pdf', bytes),
        pageCount: Math.max(1, options.html.split('class="page"').length - 1),
      };
    },
  };
}
