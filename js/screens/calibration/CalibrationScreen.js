import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppBar} from '../../components/AppBar';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {IconButton} from '../../components/IconButton';
import {LeaveDialog} from '../../components/LeaveDialog';
import {ImageAdjustmentSheet} from '../../components/viewer/ImageAdjustmentSheet';
import {useImageAdjustments} from '../../components/viewer/useImageAdjustments';
import {ViewerLayout} from '../../components/viewer/ViewerLayout';
import {selectCanEditPatient, selectPatient} from '../../state/patientSelectors';
import {ToneProvider} from '../../theme/ToneProvider';
import {CalibrationPanel} from './CalibrationPanel';
import {CalibrationSummary} from './CalibrationSummary';
import {CalibrationViewer} from './CalibrationViewer';
import {useCalibration} from './useCalibration';

function CalibrationWorkspace({patient}) {
  const {t} = useTranslation();
  const canEdit = useSelector((state) => selectCanEditPatient(state, patient.id));
  const calibration = useCalibration(patient);
  const [adjustments, setAdjustments] = useImageAdjustments();
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);
  const confirmRemoval = () => {
    closeModal();
    calibration.remove();
  };

  const appBar = (
    <AppBar title={t('tracing.calibration.title')} subtitle={patient.label}>
      {canEdit && (
        <IconButton
          icon="restart"
          label={t('tracing.calibration.restart')}
          disabled={calibration.points.length === 0}
          onPress={calibration.clearPoints}
        />
      )}
      <IconButton icon="contrast-circle" label={t('tracing.viewer.adjust')} onPress={() => setOpenModal('image')} />
    </AppBar>
  );
  const panel = canEdit ? (
    <CalibrationPanel patient={patient} calibration={calibration} onRemove={() => setOpenModal('remove')} />
  ) : (
    <CalibrationSummary patient={patient} />
  );
  return (
    <>
      <ViewerLayout testID="calibrationScreen" appBar={appBar} panel={panel}>
        <CalibrationViewer patient={patient} calibration={calibration} canEdit={canEdit} adjustments={adjustments} />
      </ViewerLayout>
      <ToneProvider tone="dark">
        <ImageAdjustmentSheet
          isVisible={openModal === 'image'}
          adjustments={adjustments}
          onChange={setAdjustments}
          onClose={closeModal}
        />
      </ToneProvider>
      <LeaveDialog guard={calibration.leaveGuard} message={t('tracing.calibration.leaveMessage')} />
      <ConfirmDialog
        isVisible={openModal === 'remove'}
        title={t('tracing.calibration.removeTitle')}
        message={t('tracing.calibration.removeMessage')}
        confirmLabel={t('tracing.calibration.remove')}
        isDestructive
        onConfirm={confirmRemoval}
        onCancel={closeModal}
      />
    </>
  );
}

export function CalibrationScreen({route}) {
  const patient = useSelector((state) => selectPatient(state, route.params.patientId));
  return patient ? <CalibrationWorkspace key={patient.id} patient={patient} /> : null;
}
