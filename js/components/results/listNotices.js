import {checkCalibration, findSuspectLandmarks} from '../../catalog/anatomy';
import {getLandmark} from '../../catalog/landmarks';
import {joinNames} from '../../core/conclusions/joinNames';

const FALLBACK_NOTE_IDS = ['unknownAge', 'unknownSex'];
const MAX_NAMED_SUSPECTS = 3;

/** Returns whether a note of the analysis is shown above the results, because the user can resolve it. */
export const isNoticeNote = ({id}) => ['provisional', 'uncalibrated', ...FALLBACK_NOTE_IDS].includes(id);

const getActionProps = (actionLabel, onAction) => (onAction ? {actionLabel, onAction} : {});

function describeReference({results, t}) {
  const notice = {variant: 'hint', icon: 'school-outline', title: t('results.referenceTracing')};
  return results.isReference && {...notice, message: t('results.notices.reference')};
}

function describeProvisionalSystem({results, actions, t}) {
  const note = results.analysis.notes.find(({id}) => id === 'provisional');
  return note && {message: note.text, ...getActionProps(t('systems.blum.edit'), actions.openSystemEditor)};
}

function describeSuspects({results: {system, measurementCase}, actions, t}) {
  const codes = findSuspectLandmarks(measurementCase.points).filter((code) => system.landmarkCodes.includes(code));
  const count = codes.length;
  const names =
    count > MAX_NAMED_SUSPECTS
      ? t('results.unavailable.pointCount', {count})
      : joinNames(
          codes.map((code) => getLandmark(code).name),
          t,
        );
  return (
    count > 0 && {
      icon: 'alert-outline',
      title: t('results.notices.suspectTitle', {count}),
      message: t('results.notices.suspect', {count, names}),
      ...getActionProps(t('results.notices.check'), actions.openLandmarks && (() => actions.openLandmarks(codes))),
    }
  );
}

function describeCalibration({results: {measurementCase}, actions, t, formatQuantity}) {
  const calibrationWarning = checkCalibration(measurementCase.points, measurementCase.mmPerPx);
  return (
    calibrationWarning && {
      icon: 'ruler',
      title: t('results.notices.calibrationTitle'),
      message: t(`results.notices.${calibrationWarning.reason}`, {
        length: formatQuantity(calibrationWarning.sellaNasionMm, 'mm'),
      }),
      ...getActionProps(t('results.notices.recalibrate'), actions.openCalibration),
    }
  );
}

function describeProgress({results: {tracing, isReference}, actions, t}) {
  const {status, placedCount, requiredCount} = tracing;
  return (
    !isReference &&
    status !== 'complete' && {
      variant: 'hint',
      icon: 'progress-pencil',
      message: t('results.notices.incomplete', {placedCount, requiredCount}),
      ...getActionProps(t('results.notices.continueTracing'), actions.openTracing),
    }
  );
}

function describeMissingScale({results, actions, t}) {
  const note = results.analysis.notes.find(({id}) => id === 'uncalibrated');
  const action = getActionProps(t('results.remedies.calibrate'), actions.openCalibration);
  return note && {icon: 'ruler', message: note.text, ...action};
}

function describeFallbackNorms({results, actions, t}) {
  const texts = results.analysis.notes.filter(({id}) => FALLBACK_NOTE_IDS.includes(id)).map((note) => note.text);
  const action = getActionProps(t('results.notices.addDetails'), actions.openPatientEditor);
  return texts.length > 0 && {message: texts.join(' '), ...action};
}

/** Returns the props of each Banner that qualifies the results, from `{results, actions, t, formatQuantity}`. */
export function listNotices(context) {
  return [
    describeReference,
    describeProvisionalSystem,
    describeSuspects,
    describeCalibration,
    describeProgress,
    describeMissingScale,
    describeFallbackNorms,
  ]
    .map((describe) => describe(context))
    .filter(Boolean);
}
