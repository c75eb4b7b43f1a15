import {composeSampleReport} from '../js/__test__/support/composeSampleReport';
import {getSystem, SYSTEMS} from '../js/catalog/systems';
import {openApp} from './support/browser';
import {createExportScenario, exportReport, MIXED_SCRIPT_LABEL, printDocument} from './support/reports';

const LONGEST_SYSTEM = SYSTEMS.toSorted(
  (first, second) => second.measurementIds.length - first.measurementIds.length,
)[0];
const CONTENT_SECTION_IDS = ['image', 'table', 'diagram', 'conclusions', 'vto'];

function findPageFaults({sheets, pageCount}) {
  return [
    pageCount !== sheets.length && `${sheets.length} sheets printed on ${pageCount} pages`,
    ...sheets.map((sheet, index) => sheet.isOverflowing && `Page ${index + 1} overflows`),
    ...sheets.map((sheet, index) => sheet.text.trim() === '' && !sheet.hasImage && `Page ${index + 1} is blank`),
  ].filter(Boolean);
}

describe('the longest report, exported with a 60-character label in three scripts', () => {
  let printout;

  beforeAll(async () => {
    const tracing = {optionalGroupIds: LONGEST_SYSTEM.optionalGroups.map((group) => group.id)};
    const scenario = createExportScenario({systemId: LONGEST_SYSTEM.id, patient: {label: MIXED_SCRIPT_LABEL}, tracing});
    printout = await printDocument(await exportReport(await openApp({scenario})));
  });

  it('has no blank or overflowing page', () => {
    expect(findPageFaults(printout)).toEqual([]);
  });

  it('prints the label literally', () => {
    expect(printout.sheets[0].text).toContain(MIXED_SCRIPT_LABEL);
  });

  it('holds the radiograph as a JPEG', () => {
    expect(printout.pdf.includes('/DCTDecode')).toBe(true);
  });
});

it.each(['GB', 'US'])('fits the pages of every system on the paper of %s', async (regionCode) => {
  const faults = [];
  for (const system of SYSTEMS) {
    const printout = await printDocument(composeSampleReport(system, {regionCode}));
    faults.push(...findPageFaults(printout).map((fault) => `${system.id}: ${fault}`));
  }
  expect(faults).toEqual([]);
});

it('fits the pages of every combination of sections', async () => {
  const faults = [];
  for (let bitMask = 1; bitMask < 2 ** CONTENT_SECTION_IDS.length; bitMask += 1) {
    const sectionIds = CONTENT_SECTION_IDS.filter((id, index) => bitMask & (1 << index));
    const sections = Object.fromEntries(['patient', ...sectionIds].map((id) => [id, true]));
    const document = composeSampleReport(getSystem('steiner'), {sections, patientChanges: {label: MIXED_SCRIPT_LABEL}});
    faults.push(...findPageFaults(await printDocument(document)).map((fault) => `${sectionIds}: ${fault}`));
  }
  expect(faults).toEqual([]);
});
