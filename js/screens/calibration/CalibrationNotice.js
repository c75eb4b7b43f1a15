import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {checkCalibration} from '../../catalog/anatomy';
import {ViewerNotice} from '../../components/viewer/ViewerNotice';
import {reviewCalibration} from '../../core/tracing/reviewCalibration';
import {useFormat} from '../../hooks/useFormat';
import {selectPoints} from '../../state/landmarkSelectors';
import {useCasework} from '../hooks/useCasework';

/** Queries an implausible scale, or suggests a longer span. Neither blocks saving. */
export function CalibrationNotice({patient, calibration: {points, mmPerPx}}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormat();
  const landmarkPoints = useSelector((state) => selectPoints(state, patient.id));
  useCasework(patient.id);
  if (!mmPerPx) {
    return null;
  }

  const renderWarning = (message) => (
    <ViewerNotice
      icon="alert-outline"
      color="flagAbove"
      title={t('tracing.calibration.checkDistance')}
      message={message}
    />
  );
  const warning = checkCalibration(landmarkPoints, mmPerPx);
  if (warning) {
    return renderWarning(t(`tracing.notices.${warning.reason}`, {length: formatQuantity(warning.sellaNasionMm, 'mm')}));
  }
  const review = reviewCalibration(points, mmPerPx, patient);
  if (review?.reason === 'imageSize') {
    const length = formatQuantity(review.imageLengthMm, 'mm', {fractionDigits: 0});
    return renderWarning(t('tracing.calibration.imageSize', {length}));
  }
  return (
    review && (
      <ViewerNotice
        icon="arrow-expand-horizontal"
        title={t('tracing.calibration.shortSpan')}
        message={t('tracing.calibration.shortSpanMessage', {error: formatQuantity(review.errorPercent, '%')})}
      />
    )
  );
}
