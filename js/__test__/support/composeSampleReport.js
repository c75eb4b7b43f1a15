import {analyzeCase} from '../../catalog/analysis';
import {getSample} from '../../catalog/samples';
import {formatDate} from '../../core/format/formatDate';
import {formatQuantity} from '../../core/format/formatNumber';
import {getAgeYears} from '../../core/patients/calendarDates';
import {i18n} from '../../i18n/i18n';
import {composeReport} from '../../screens/export/composeReport';

export const ALL_SECTIONS = {patient: true, image: true, table: true, diagram: true, conclusions: true, vto: true};

const SCENARIO = {name: 'Plan for Bianca', moves: [{segment: 'mandible', dxMm: 4, dyMm: 0, rotDeg: -2}], frame: null};
const FIGURE_URI = 'data:image/png;base64,';
const FORMAT = {
  t: i18n.t,
  decimalSeparator: '.',
  formatQuantity,
  formatDate: (date, month) => formatDate(date, 'en-GB', month),
  describeIdentity: () => 'Female, 15 years',
};

/** Returns composeReport's document for the reference tracing of a sample, with `patientChanges` applied. */
export function composeSampleReport(system, {sections = ALL_SECTIONS, regionCode = 'GB', patientChanges} = {}) {
  const sample = getSample('bianca');
  const patient = {...sample, calibrationDistanceMm: sample.calibLengthMm, ...patientChanges};
  const {referencePoints: points, mmPerPx, sex, birthDate, takenAt} = patient;
  const measurementCase = {
    points,
    mmPerPx,
    sex,
    ageYears: getAgeYears(birthDate, takenAt),
    isNaturalHeadPosition: true,
  };
  const requiredCount = system.requiredLandmarkCodes.length;
  const tracing = {status: 'complete', placedCount: requiredCount, requiredCount};
  return composeReport({
    results: {
      patient,
      system,
      tracing,
      measurementCase,
      analysis: analyzeCase(system, measurementCase),
      isReference: false,
    },
    sections,
    scenario: sections.vto ? SCENARIO : undefined,
    figureUris: {image: sections.image && FIGURE_URI, diagram: sections.diagram && FIGURE_URI},
    date: '2027-01-08',
    regionCode,
    format: FORMAT,
  });
}
