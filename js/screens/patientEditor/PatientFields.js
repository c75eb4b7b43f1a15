import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SectionPanel} from '../../components/SectionPanel';
import {SegmentedTabs} from '../../components/SegmentedTabs';
import {TextField} from '../../components/TextField';
import {ToggleRow} from '../../components/ToggleRow';
import {getAgeYears} from '../../core/patients/calendarDates';
import {SEXES} from '../../core/patients/validatePatient';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLayout} from '../../hooks/useLayout';
import {usePatientText} from '../../hooks/usePatientText';
import {spacing} from '../../theme/spacing';
import {DateField} from './DateField';

const DATE_FIELD_MIN_WIDTH = 150;

/** The line under both dates: their `error`, else the age that they give, else what they are for. */
function DateMessage({fields, error}) {
  const {t} = useTranslation();
  const {describeAge} = usePatientText();
  useAnnouncement(error);
  if (error) {
    return (
      <AppText variant="small" color="error" role="alert" aria-live="polite">
        {error}
      </AppText>
    );
  }
  const ageYears = getAgeYears(fields.birthDate, fields.takenAt);
  return (
    <AppText variant="small" color="textSecondary">
      {ageYears === null ? t('patients.editor.datesHint') : t('patients.editor.ageHint', {age: describeAge(ageYears)})}
    </AppText>
  );
}

export function PatientFields({form: {fields, errorCodes, setField}, style}) {
  const {t} = useTranslation();
  const {fontScale} = useLayout();
  const getError = (name) => errorCodes[name] && t(`errors.${errorCodes[name]}`);
  const dateStyle = {flexGrow: 1, flexShrink: 1, flexBasis: DATE_FIELD_MIN_WIDTH * fontScale};

  return (
    <SectionPanel title={t('patients.editor.details')} style={[styles.panel, style]}>
      <TextField
        label={t('patients.editor.label')}
        value={fields.label}
        onChangeText={(label) => setField('label', label)}
        hint={t('patients.editor.labelHint')}
        error={getError('label')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <View style={styles.field}>
        <AppText variant="small" color="textSecondary" aria-hidden>
          {t('patients.editor.sex')}
        </AppText>
        <SegmentedTabs
          role="radio"
          label={t('patients.editor.sex')}
          options={SEXES.map((value) => ({value, label: t(`patients.sex.${value}`)}))}
          value={fields.sex}
          onChange={(sex) => setField('sex', sex)}
        />
      </View>
      <View style={styles.field}>
        <View style={styles.dates}>
          <DateField
            label={t('patients.editor.birthDate')}
            clearLabel={t('patients.editor.clearBirthDate')}
            value={fields.birthDate}
            isInvalid={Boolean(errorCodes.birthDate)}
            onChange={(date) => setField('birthDate', date)}
            style={dateStyle}
          />
          <DateField
            label={t('patients.editor.imageDate')}
            clearLabel={t('patients.editor.clearImageDate')}
            value={fields.takenAt}
            isInvalid={Boolean(errorCodes.takenAt)}
            onChange={(date) => setField('takenAt', date)}
            style={dateStyle}
          />
        </View>
        <DateMessage fields={fields} error={getError('birthDate') ?? getError('takenAt')} />
      </View>
      <ToggleRow
        title={t('patients.editor.headPosition')}
        subtitle={t('patients.editor.headPositionHint')}
        isOn={fields.isNaturalHeadPosition}
        onChange={(isOn) => setField('isNaturalHeadPosition', isOn)}
        style={styles.toggle}
      />
    </SectionPanel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.medium},
  field: {gap: spacing.tiny},
  dates: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  toggle: {padding: 0},
});
