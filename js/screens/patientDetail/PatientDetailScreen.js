import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {ADD_BUTTON_CLEARANCE, AddButton} from '../../components/AddButton';
import {HeroLayout} from '../../components/HeroLayout';
import {useLayout} from '../../hooks/useLayout';
import {selectCanTrace, selectPatient} from '../../state/patientSelectors';
import {spacing} from '../../theme/spacing';
import {useCasework} from '../hooks/useCasework';
import {PatientHero} from './PatientHero';
import {PatientIdentity} from './PatientIdentity';
import {ReportSection} from './ReportSection';
import {SampleSection} from './SampleSection';
import {TracingSection} from './TracingSection';

export function PatientDetailScreen({navigation, route}) {
  const {patientId} = route.params;
  const {t} = useTranslation();
  const {isTablet, isLandscape, hasLargeText} = useLayout();
  const {bottom} = useSafeAreaInsets();
  const patient = useSelector((state) => selectPatient(state, patientId));
  const canTrace = useSelector((state) => selectCanTrace(state, patientId));
  const casework = useCasework(patientId);
  if (!patient) {
    return null;
  }

  const hasColumns = isTablet && !isLandscape && !hasLargeText;
  const columnStyle = hasColumns && styles.column;
  const addButton = canTrace && casework.status !== 'unreadable' && (
    <AddButton
      label={t('patients.detail.newAnalysis')}
      onPress={() => navigation.navigate('systemPicker', {patientId})}
    />
  );
  return (
    <HeroLayout
      testID="patientDetailScreen"
      title={patient.label}
      renderHero={(size) => <PatientHero patient={patient} {...size} />}
      bottomPadding={bottom + ADD_BUTTON_CLEARANCE}
      footer={addButton}>
      <PatientIdentity patient={patient} />
      <View style={hasColumns && styles.columns}>
        <View style={columnStyle}>
          <TracingSection patient={patient} casework={casework} canTrace={canTrace} />
        </View>
        <View style={columnStyle}>
          {patient.isSample && <SampleSection sample={patient} />}
          <ReportSection patientId={patientId} />
        </View>
      </View>
    </HeroLayout>
  );
}

const styles = StyleSheet.create({columns: {flexDirection: 'row', gap: spacing.huge}, column: {flex: 1}});
