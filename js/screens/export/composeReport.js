import {buildReference} from '../../catalog/analysis';
import {isNoticeNote, listNotices} from '../../components/results/listNotices';
import {describeUnavailable} from '../../components/results/rowTexts';
import {buildReportHtml} from '../../core/report/buildReportHtml';
import {getPaper} from '../../core/report/paper';
import {lightPalette} from '../../theme/colors';
import {describeScenario} from './describeScenario';

function describeScale({mmPerPx, calibrationDistanceMm}, {t, formatQuantity}) {
  if (!mmPerPx) {
    return t('reports.pdf.uncalibrated');
  }
  const distance = formatQuantity(calibrationDistanceMm, 'mm', {fractionDigits: 2, trimsZeros: true});
  return t('reports.pdf.calibrated', {distance});
}

function listPatientFields({patient, tracing, isReference}, format) {
  const {t, formatDate, describeIdentity} = format;
  const placedCount = isReference ? tracing.requiredCount : tracing.placedCount;
  return [
    {name: t('reports.pdf.identity'), value: describeIdentity(patient) || t('reports.pdf.unknown')},
    {name: t('reports.pdf.imageDate'), value: patient.takenAt ? formatDate(patient.takenAt) : t('reports.pdf.unknown')},
    {name: t('reports.pdf.points'), value: t('reports.pdf.placed', {placedCount, total: tracing.requiredCount})},
    {name: t('reports.pdf.scale'), value: describeScale(patient, format)},
  ];
}

function listFigures(figureUris, {patient}, t) {
  const tag = patient.isSample ? t('reports.pdf.simulated') : null;
  return [
    {uri: figureUris.image, description: t('reports.sections.image.title'), tag},
    {
      uri: figureUris.diagram,
      description: t('reports.sections.diagram.title'),
      tag: t('results.diagram.legend.estimatedShort'),
      isLight: true,
    },
  ].filter(({uri}) => uri);
}

/**
 * Returns `{html, fileName, pageWidthPt, pageHeightPt}` for the `sections` of `results` on the YYYY-MM-DD `date`.
 * `figureUris` holds the captured `image` and `diagram`, and `format` the translation and formatting functions.
 * Without the patient section, no text that the user typed appears anywhere: a scenario's name may identify them too.
 */
export function composeReport({results, sections, scenario, figureUris, date, regionCode, format}) {
  const {patient, system, analysis} = results;
  const {t, formatDate, formatQuantity, decimalSeparator} = format;
  const paper = getPaper(regionCode);
  const reportName = t('patients.report.title', {system: system.name});
  const title = sections.patient ? `${patient.label} – ${reportName}` : reportName;
  const notices = listNotices({results, actions: {}, t, formatQuantity});
  const html = buildReportHtml({
    title,
    subtitle: t('reports.pdf.subtitle', {system: system.name, date: formatDate(date, 'long')}),
    sections,
    analysis,
    patient: {
      label: patient.isSample ? t('reports.pdf.sampleLabel', {label: patient.label}) : patient.label,
      fields: listPatientFields(results, format),
    },
    figures: listFigures(figureUris, results, t),
    cautions: notices.map((notice) => [notice.title, notice.message].filter(Boolean).join(' · ')),
    normNotes: analysis.notes.filter((note) => !isNoticeNote(note)),
    sourceLabels: buildReference(system, {decimalSeparator}).sources.map((source) => source.label),
    vto: scenario && {...describeScenario(scenario, results, format), name: sections.patient ? scenario.name : null},
    describeUnavailable: (unavailable) => describeUnavailable(unavailable, t),
    paper,
    palette: lightPalette,
    decimalSeparator,
    t,
  });
  return {html, fileName: `${title} ${date}`, pageWidthPt: paper.widthPt, pageHeightPt: paper.heightPt};
}
