import {useNavigation} from '@react-navigation/native';
import pTimeout from 'p-timeout';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {getToday} from '../../core/patients/calendarDates';
import {useFormat} from '../../hooks/useFormat';
import {usePatientText} from '../../hooks/usePatientText';
import {useServices} from '../../hooks/useServices';
import {createReport} from '../../state/reports';
import {composeReport} from './composeReport';

const CAPTURE_TIMEOUT_MS = 20000;

/**
 * Runs an export. `step` is null, "figures" or "pdf"; `errorKey` is the translation key of the last failure.
 * While `captureHandlers` is set, the screen must mount a CaptureStage with them.
 */
export function useExport(results) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {regionCode} = useServices().locale;
  const format = {t, ...useFormat(), ...usePatientText()};
  const [status, setStatus] = useState({step: null});
  const isRunningRef = useRef(false);

  function captureFigures() {
    const capture = new Promise((onCapture, onError) =>
      setStatus({step: 'figures', captureHandlers: {onCapture, onError}}),
    );
    return pTimeout(capture, {milliseconds: CAPTURE_TIMEOUT_MS});
  }

  /** Resolves to the translation key of the failure, or to null once the report is stored. */
  async function runExport(sections, scenario) {
    const figureUris = await captureFigures().catch(() => null);
    if (!figureUris) {
      return 'reports.export.captureFailed';
    }
    setStatus({step: 'pdf'});
    const document = composeReport({results, sections, scenario, figureUris, date: getToday(), regionCode, format});
    const owner = {patientId: results.patient.id, systemId: results.system.id, scenarioId: scenario?.id};
    const {payload: reportId, error} = await dispatch(createReport({...owner, ...document}));
    if (error) {
      return error.code === 'storageFull' ? 'reports.export.storageFull' : `errors.${error.code}`;
    }
    if (navigation.isFocused()) {
      navigation.replace('reportViewer', {reportId, isNew: true});
    }
    return null;
  }

  async function startExport(sections, scenario) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    const errorKey = await runExport(sections, scenario).catch(() => 'errors.pdfFailed');
    isRunningRef.current = false;
    setStatus({step: null, errorKey});
  }

  return {...status, startExport};
}
