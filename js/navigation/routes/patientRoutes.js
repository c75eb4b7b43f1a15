import {HomeScreen} from '../../screens/home/HomeScreen';
import {PatientDetailScreen} from '../../screens/patientDetail/PatientDetailScreen';
import {PatientEditorScreen} from '../../screens/patientEditor/PatientEditorScreen';

export const patientRoutes = {
  home: {component: HomeScreen},
  patientEditor: {component: PatientEditorScreen},
  patientDetail: {component: PatientDetailScreen},
};
