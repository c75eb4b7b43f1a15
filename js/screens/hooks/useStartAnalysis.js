import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {startTracing} from '../../state/tracingThunks';

/** Returns `startAnalysis(systemId)`, which opens Tracing directly above the patient, so that Back returns there. */
export function useStartAnalysis(patientId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (systemId) => {
    dispatch(startTracing({patientId, systemId}));
    navigation.popTo('patientDetail', {patientId});
    navigation.navigate('tracing', {patientId, systemId});
  };
}
