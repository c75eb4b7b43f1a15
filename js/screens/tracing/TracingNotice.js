import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {checkCalibration} from '../../catalog/anatomy';
import {getLandmark} from '../../catalog/landmarks';
import {ViewerNotice} from '../../components/viewer/ViewerNotice';
import {useFormat} from '../../hooks/useFormat';
import {selectCanEditPatient} from '../../state/patientSelectors';

const MAX_NAMED_SUSPECTS = 2;

function describeSuspects({suspectCodes, code, showPrompt}, t) {
  const count = suspectCodes.length;
  const names = suspectCodes.slice(0, MAX_NAMED_SUSPECTS).map((suspectCode) => getLandmark(suspectCode).name);
  return (
    count > 0 && {
      id: suspectCodes.join(),
      icon: 'alert-outline',
      title: t('tracing.notices.suspect', {count}),
      message:
        count > names.length
          ? t('tracing.notices.moreSuspects', {names: names.join(', '), moreCount: count - names.length})
          : names.join(', '),
      onPress: () => showPrompt(suspectCodes[(suspectCodes.indexOf(code) + 1) % count]),
    }
  );
}

/** The most urgent remark: view only, an implausible point, a doubtful calibration or a coarse point. */
export function TracingNotice({session, closeUpNotice}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormat();
  const navigation = useNavigation();
  const {patient, points, canTrace} = session;
  const canCalibrate = useSelector((state) => selectCanEditPatient(state, patient.id));
  const [dismissedIds, setDismissedIds] = useState([]);

  if (!canTrace) {
    return (
      <ViewerNotice
        icon="lock-outline"
        title={t('tracing.notices.viewOnly')}
        message={t('tracing.notices.viewOnlyMessage')}
        onPress={() => navigation.navigate('unlock')}
      />
    );
  }
  const calibrationWarning = checkCalibration(points, patient.mmPerPx);
  const calibrationNotice = calibrationWarning && {
    id: 'calibration',
    icon: 'ruler',
    title: t(canCalibrate ? 'tracing.notices.calibration' : 'tracing.notices.cranialBase'),
    message: t(`tracing.notices.${calibrationWarning.reason}`, {
      length: formatQuantity(calibrationWarning.sellaNasionMm, 'mm'),
    }),
    onPress: () =>
      canCalibrate ? navigation.navigate('calibration', {patientId: patient.id}) : session.showPrompt('S'),
  };
  const notice = [describeSuspects(session, t), calibrationNotice, closeUpNotice].find(
    (item) => item && !dismissedIds.includes(item.id),
  );
  if (!notice) {
    return null;
  }
  const {id, ...noticeProps} = notice;
  return <ViewerNotice color="flagAbove" {...noticeProps} onDismiss={() => setDismissedIds([...dismissedIds, id])} />;
}
