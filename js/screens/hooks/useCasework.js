import {useCallback, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {openPatient, selectCaseworkStatus} from '../../state/casework';

/** Loads a patient's points, tracings and scenarios. `status` is "loading", "ready" or "unreadable". */
export function useCasework(patientId) {
  const dispatch = useDispatch();
  const status = useSelector((state) => selectCaseworkStatus(state, patientId));
  const loadCasework = useCallback(() => dispatch(openPatient(patientId)), [dispatch, patientId]);
  useEffect(() => {
    loadCasework();
  }, [loadCasework]);
  return {status, loadCasework};
}
