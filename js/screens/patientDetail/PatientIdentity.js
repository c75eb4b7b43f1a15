import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Banner} from '../../components/Banner';
import {Icon} from '../../components/Icon';
import {PillButton} from '../../components/PillButton';
import {RevokedNotice} from '../../components/RevokedNotice';
import {useLayout} from '../../hooks/useLayout';
import {usePatientText} from '../../hooks/usePatientText';
import {selectCanEditPatient} from '../../state/patientSelectors';
import {spacing} from '../../theme/spacing';
import {usePurchaseStatus} from '../hooks/usePurchaseStatus';

function CalibrationStatus({isCalibrated}) {
  const {t} = useTranslation();
  const color = isCalibrated ? 'primary' : 'warning';
  return (
    <View style={styles.status}>
      <Icon name="ruler" size={16} color={color} />
      <AppText variant="small" weight={500} color={color}>
        {t(isCalibrated ? 'patients.detail.calibrated' : 'patients.detail.uncalibrated')}
      </AppText>
    </View>
  );
}

function EditActions({patientId, isCalibrated}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openCalibration = () => navigation.navigate('calibration', {patientId});
  return (
    <>
      <View style={styles.actions}>
        <PillButton
          variant="tonal"
          isCompact
          icon="pencil-outline"
          label={t('patients.detail.edit')}
          aria-label={t('patients.editor.editTitle')}
          onPress={() => navigation.navigate('patientEditor', {patientId})}
          style={styles.action}
        />
        {isCalibrated && (
          <PillButton
            variant="tonal"
            isCompact
            icon="ruler"
            label={t('patients.detail.recalibrate')}
            onPress={openCalibration}
            style={styles.action}
          />
        )}
      </View>
      {!isCalibrated && (
        <Banner
          icon="ruler"
          title={t('patients.detail.uncalibrated')}
          message={t('patients.detail.uncalibratedMessage')}
          actionLabel={t('patients.detail.calibrate')}
          onAction={openCalibration}
          style={styles.notice}
        />
      )}
    </>
  );
}

/** Who the patient is and whether the image is calibrated, with the actions or the reason why there are none. */
export function PatientIdentity({patient}) {
  const {t} = useTranslation();
  const {isTablet} = useLayout();
  const {describePatient} = usePatientText();
  const {purchaseStatus, restorePurchase} = usePurchaseStatus();
  const canEdit = useSelector((state) => selectCanEditPatient(state, patient.id));
  const isCalibrated = patient.mmPerPx !== null;
  const details = [describePatient(patient), patient.isSample && t('patients.detail.simulated')];

  return (
    <View>
      <View style={[styles.row, styles.titleRow]}>
        <View style={[styles.row, styles.title]}>
          <AppText
            variant={isTablet ? 'display' : 'title'}
            role="heading"
            maxFontSizeMultiplier={1.5}
            style={styles.title}>
            {patient.label}
          </AppText>
          {!canEdit && <Badge icon="lock" label={t(patient.isSample ? 'patients.sample' : 'patients.viewOnly')} />}
        </View>
        {(isCalibrated || !canEdit) && <CalibrationStatus isCalibrated={isCalibrated} />}
      </View>
      <AppText variant={isTablet ? 'body' : 'small'} color="textSecondary">
        {details.filter(Boolean).join('\u00a0· ')}
      </AppText>
      {canEdit && <EditActions patientId={patient.id} isCalibrated={isCalibrated} />}
      {!canEdit && !patient.isSample && (
        <RevokedNotice purchaseStatus={purchaseStatus} onRestore={restorePurchase} style={styles.notice} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small},
  titleRow: {justifyContent: 'space-between', marginBottom: 2},
  title: {maxWidth: '100%'},
  status: {flexDirection: 'row', alignItems: 'center', gap: spacing.tiny},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small, marginTop: spacing.medium},
  action: {paddingHorizontal: spacing.large},
  notice: {marginTop: spacing.medium},
});
