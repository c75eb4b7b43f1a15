import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppBar} from '../../components/AppBar';
import {Banner} from '../../components/Banner';
import {BottomBar} from '../../components/BottomBar';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {IconButton} from '../../components/IconButton';
import {LeaveDialog} from '../../components/LeaveDialog';
import {PillButton} from '../../components/PillButton';
import {Screen} from '../../components/Screen';
import {usePageStyle} from '../../components/ScrollContent';
import {useLayout} from '../../hooks/useLayout';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useServices} from '../../hooks/useServices';
import {selectPatient} from '../../state/patientSelectors';
import {createPatient, deletePatient, updatePatient} from '../../state/patientThunks';
import {READING_WIDTH, spacing} from '../../theme/spacing';
import {ImageField} from './ImageField';
import {PatientFields} from './PatientFields';
import {usePatientForm} from './usePatientForm';

const TWO_COLUMN_WIDTH = 1200;
// The fields whose errors are near the end of the form. In landscape the image is beside the others.
const LOWEST_FIELD_NAMES = {portrait: ['image'], landscape: ['birthDate', 'takenAt']};

export function PatientEditorScreen({navigation, route}) {
  const patientId = route.params?.patientId;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {KeyboardAwareScrollView} = useServices().components;
  const {isTablet, isLandscape, margin} = useLayout();
  const pageStyle = usePageStyle({maxWidth: isLandscape ? TWO_COLUMN_WIDTH : READING_WIDTH, bottomPadding: 0});
  const patient = useSelector((state) => patientId && selectPatient(state, patientId));
  const form = usePatientForm(patient);
  const guard = useLeaveGuard(form.isDirty);
  const scrollRef = useRef(null);
  const [isBusy, setIsBusy] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [failureCode, setFailureCode] = useState(null);

  async function submitChange(thunk, leaveScreen) {
    setIsBusy(true);
    setFailureCode(null);
    const {payload, error} = await dispatch(thunk);
    if (error) {
      setFailureCode(error.code);
      setIsBusy(false);
    } else if (navigation.isFocused()) {
      guard.release();
      leaveScreen(payload);
    }
  }

  function savePatient() {
    Keyboard.dismiss();
    const [invalidFieldName] = form.validate();
    if (LOWEST_FIELD_NAMES[isLandscape ? 'landscape' : 'portrait'].includes(invalidFieldName)) {
      scrollRef.current.scrollToEnd({animated: false});
      return;
    }
    if (invalidFieldName) {
      scrollRef.current.scrollTo({y: 0, animated: false});
      return;
    }
    const values = {...form.fields, image: form.image};
    submitChange(patientId ? updatePatient({patientId, ...values}) : createPatient(values), (createdId) => {
      // Results that opened the editor still apply, unless a new image has cleared their points.
      if (patientId && !values.image) {
        navigation.goBack();
        return;
      }
      const params = {patientId: patientId ?? createdId};
      navigation.popTo('patientDetail', params);
      if (values.image) {
        navigation.navigate('calibration', params);
      }
    });
  }

  function removePatient() {
    setIsConfirmingDelete(false);
    submitChange(deletePatient(patientId), () => navigation.popTo('home'));
  }

  return (
    <Screen testID="patientEditorScreen">
      <AppBar title={t(patientId ? 'patients.editor.editTitle' : 'patients.editor.newTitle')}>
        {patient && (
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t('patients.editor.deletePatient')}
            disabled={isBusy}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </AppBar>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={2 * spacing.huge}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyle, styles.content, isTablet && styles.fill, isLandscape && styles.columns]}>
        <PatientFields form={form} style={isLandscape && [styles.column, styles.topAligned]} />
        <ImageField
          form={form}
          patient={patient}
          isPicking={isPicking}
          onPickingChange={setIsPicking}
          style={[isTablet && styles.fill, isLandscape && styles.column, isLandscape && !isTablet && styles.topAligned]}
        />
      </KeyboardAwareScrollView>
      {failureCode && (
        <View style={[styles.failure, {paddingHorizontal: margin}]}>
          <Banner variant="error" message={t(`errors.${failureCode}`)} />
        </View>
      )}
      <BottomBar>
        <PillButton
          label={t(form.image ? 'patients.editor.saveAndCalibrate' : 'common.save')}
          isBusy={isBusy}
          disabled={isPicking}
          onPress={savePatient}
        />
      </BottomBar>
      <LeaveDialog guard={guard} message={t('patients.editor.discardMessage')} />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        isDestructive
        title={t('patients.editor.deleteTitle', {label: patient?.label})}
        message={t('patients.editor.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={removePatient}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.large, paddingBottom: spacing.large},
  columns: {flexDirection: 'row'},
  column: {flex: 1},
  fill: {flexGrow: 1},
  topAligned: {alignSelf: 'flex-start'},
  failure: {alignSelf: 'center', width: '100%', maxWidth: READING_WIDTH, paddingVertical: spacing.small},
});
