import {HomeScreen} from '../../screens/home/HomeScreen';
import {PatientDetailScreen} from '../../screens/patientDetail/PatientDetailScreen';
import {PatientEditorScreen} from '../../screens/patientEditor/PatientEditorScreen';
import {SystemPickerScreen} from '../../screens/systemPicker/SystemPickerScreen';
import {UnlockScreen} from '../../screens/unlock/UnlockScreen';
import {UnreadableRecordsScreen} from '../../screens/unreadableRecords/UnreadableRecordsScreen';

export const patientRoutes = {
  home: {component: HomeScreen},
  unlock: {component: UnlockScreen},
  patientEditor: {component: PatientEditorScreen},
  patientDetail: {component: PatientDetailScreen},
  systemPicker: {component: SystemPickerScreen},
  unreadableRecords: {component: UnreadableRecordsScreen},
};
