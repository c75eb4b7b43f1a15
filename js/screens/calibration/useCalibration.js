import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {parseDecimal} from '../../core/format/parseDecimal';
import {computeMmPerPx} from '../../core/patients/computeMmPerPx';
import {useFormat} from '../../hooks/useFormat';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useServices} from '../../hooks/useServices';
import {calibratePatient, clearCalibration} from '../../state/patientThunks';

const DEFAULT_DISTANCE_MM = 10;

/** Holds the two ruler points and the typed distance until they are saved. */
export function useCalibration(patient) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {haptics} = useServices();
  const {formatNumber} = useFormat();
  const [points, setPoints] = useState(patient.calibPoints ?? []);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const [initialText] = useState(() =>
    formatNumber(patient.calibrationDistanceMm ?? DEFAULT_DISTANCE_MM, {fractionDigits: 3, trimsZeros: true}),
  );
  const [distanceText, setDistanceText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  const distanceMm = parseDecimal(distanceText);
  const isDistanceValid = distanceMm > 0;
  const isChanged = points !== patient.calibPoints || distanceMm !== parseDecimal(initialText);
  const leaveGuard = useLeaveGuard(points.length === 2 && isChanged);

  const saveAndLeave = async (thunk) => {
    setIsSaving(true);
    const {error} = await dispatch(thunk);
    if (error) {
      setIsSaving(false);
      setErrorCode(error.code);
    } else {
      leaveGuard.release();
      navigation.goBack();
    }
  };
  const setPoint = (index, point) => {
    setPoints([...points.slice(0, index), point, ...points.slice(index + 1)]);
    setSelectedIndex(index);
    setErrorCode(null);
    haptics.trigger('placement');
  };

  return {
    points,
    selectedIndex,
    distanceText,
    mmPerPx: isDistanceValid ? computeMmPerPx(points, distanceMm) : null,
    hasDistanceError: !isDistanceValid && hasSubmitted,
    isSaving,
    errorCode,
    leaveGuard,
    setPoint,
    setSelectedIndex,
    setDistanceText,
    clearPoints: () => {
      setPoints([]);
      setSelectedIndex(null);
    },
    save: () => {
      setHasSubmitted(true);
      if (isDistanceValid) {
        saveAndLeave(calibratePatient({patientId: patient.id, calibPoints: points, distanceMm}));
      }
    },
    remove: () => saveAndLeave(clearCalibration(patient.id)),
  };
}
