import {generatePDF} from 'react-native-html-to-pdf';
import {createPdfGenerator} from '../../services/pdfGenerator';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.useFakeTimers();

const DOCUMENT = {html: '<p>Report</p>', pageWidthPt: 595, pageHeightPt: 842};
const NO_REPLY = new Promise(() => {});

beforeEach(() => generatePDF.mockReset().mockResolvedValue({filePath: '/tmp/report.pdf', numberOfPages: '3'}));

it('returns a file URI and a numeric page count', async () => {
  expect(await createPdfGenerator().generatePdf(DOCUMENT)).toEqual({uri: 'file:///tmp/report.pdf', pageCount: 3});
});

it('asks for a white page of the given size', async () => {
  await createPdfGenerator().generatePdf(DOCUMENT);
  expect(generatePDF.mock.lastCall[0]).toMatchObject({width: 595, height: 842, bgColor: '#FFFFFF'});
});

it('rejects a reply without a file', async () => {
  generatePDF.mockResolvedValue({});
  await expect(createPdfGenerator().generatePdf(DOCUMENT)).rejects.toThrow('filePath');
});

it('times out when the library never replies', async () => {
  generatePDF.mockReturnValue(NO_REPLY);
  const rejection = createPdfGenerator()
    .generatePdf(DOCUMENT)
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(35000);
  expect((await rejection).name).toBe('TimeoutError');
});

it('starts no document while another is printing', async () => {
  generatePDF.mockReturnValueOnce(NO_REPLY);
  const {generatePdf} = createPdfGenerator();
  Promise.allSettled([generatePdf(DOCUMENT), generatePdf(DOCUMENT)]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(generatePDF).toHaveBeenCalledTimes(1);
});

it('prints the next document after a failure', async () => {
  generatePDF.mockRejectedValueOnce({code: 'PDF_WRITE_FAILED'});
  const {generatePdf} = createPdfGenerator();
  const results = await Promise.allSettled([generatePdf(DOCUMENT), generatePdf(DOCUMENT)]);
  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});
