import {analyzeCase, buildReference} from '../../../catalog/analysis';
import {getMeasurement} from '../../../catalog/measurements';
import {SYSTEMS} from '../../../catalog/systems';
import {parseDecimal} from '../../../core/format/parseDecimal';
import {CLASS_II_CASE, keepLandmarks, mirrorCase, omitLandmarks, SYNTHETIC_CASES} from '../../fixtures/syntheticCases';
import {findFaultyTexts} from '../../support/findFaultyTexts';

const PATIENTS = ['F', 'M', 'U'].flatMap((sex) =>
  [null, 3, 8.5, 12, 17.9, 18, 70].map((ageYears) => ({sex, ageYears})),
);
const VARIED_CASES = SYNTHETIC_CASES.flatMap((tracedCase) => PATIENTS.map((patient) => ({...tracedCase, ...patient})));
const UNCALIBRATED_CASE = {...CLASS_II_CASE, mmPerPx: null};

const listRows = (analysis) => Object.values(analysis.rowsById);

function listStrings(value) {
  if (typeof value === 'string') {
    return [value];
  }
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listStrings) : [];
}

function getExpectedFlag({valueText, norm}) {
  const shownValue = parseDecimal(valueText.replace('%', ''));
  if (shownValue > norm.max) {
    return 'above';
  }
  return shownValue < norm.min ? 'below' : 'normal';
}

describe.each(SYSTEMS)('$id', (system) => {
  const analyzeTracing = (tracedCase, options) => analyzeCase(system, tracedCase, options);

  it('has no faulty text for any age or sex', () => {
    expect(VARIED_CASES.flatMap((tracedCase) => findFaultyTexts(analyzeTracing(tracedCase)))).toEqual([]);
  });

  it('has no faulty text when any one landmark is missing', () => {
    const tracedCases = system.landmarkCodes.map((code) => omitLandmarks(CLASS_II_CASE, [code]));
    expect(tracedCases.flatMap((tracedCase) => findFaultyTexts(analyzeTracing(tracedCase)))).toEqual([]);
  });

  it('has no faulty text without calibration', () => {
    expect(findFaultyTexts(analyzeTracing(UNCALIBRATED_CASE))).toEqual([]);
  });

  it('flags each row as its shown value and norm imply', () => {
    const rows = VARIED_CASES.flatMap((tracedCase) => listRows(analyzeTracing(tracedCase)));
    expect(rows.filter((row) => row.gaugePosition !== null && row.flag !== getExpectedFlag(row))).toEqual([]);
  });

  it('gives a summary from the required landmarks alone', () => {
    expect(analyzeTracing(keepLandmarks(CLASS_II_CASE, system.requiredLandmarkCodes)).summary.title).not.toBe(
      'Not enough data',
    );
  });

  it('concludes nothing from an empty tracing', () => {
    expect(analyzeTracing({points: {}}).conclusions.filter((conclusion) => conclusion.isAvailable)).toEqual([]);
  });

  it('concludes the same from a mirrored image', () => {
    const selectTexts = ({summary, conclusions, authorAnalysis}) => ({summary, conclusions, authorAnalysis});
    expect(selectTexts(analyzeTracing(mirrorCase(CLASS_II_CASE)))).toEqual(selectTexts(analyzeTracing(CLASS_II_CASE)));
  });

  it('shows each uncalibrated length as such, without a flag or a chart position', () => {
    const rows = listRows(analyzeTracing(UNCALIBRATED_CASE));
    const lengthRows = rows.filter((row) => getMeasurement(row.measurementId).needsCalibration);
    const expectedRow = expect.objectContaining({valueText: 'uncalibrated', flag: 'n/a', gaugePosition: null});
    expect(lengthRows).toEqual(lengthRows.map(() => expectedRow));
  });

  it('keeps uncalibrated lengths out of the evidence', () => {
    const evidence = analyzeTracing(UNCALIBRATED_CASE).conclusions.flatMap((conclusion) => conclusion.evidence);
    expect(evidence.filter(({valueText}) => /mm|uncalibrated/.test(valueText))).toEqual([]);
  });

  it('writes every value and norm with the given decimal separator', () => {
    const rows = listRows(analyzeTracing(CLASS_II_CASE, {decimalSeparator: ','}));
    const texts = rows.flatMap((row) => [row.valueText, row.deviationText, row.norm?.text ?? '']);
    expect(texts.filter((text) => text.includes('.'))).toEqual([]);
  });

  it('writes the figures in its prose with the given decimal separator', () => {
    const options = {decimalSeparator: ','};
    const {sources, ...reference} = buildReference(system, options);
    const documents = [reference, ...SYNTHETIC_CASES.map((tracedCase) => analyzeTracing(tracedCase, options))];
    expect(listStrings(documents).filter((text) => /\d\.\d/.test(text))).toEqual([]);
  });
});
