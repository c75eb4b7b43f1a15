import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {TextField} from '../../../components/TextField';
import {parseDecimal} from '../../../core/format/parseDecimal';
import {useFormat} from '../../../hooks/useFormat';
import {setTypedValue} from '../../../state/landmarkThunks';

const VALUE_IDS = ['condylarInclination', 'cuspInclination'];
const ANGLE_LIMITS = {min: 0, max: 90};

function isValidText(text) {
  const value = parseDecimal(text);
  return text.trim() === '' || (value !== null && value >= ANGLE_LIMITS.min && value <= ANGLE_LIMITS.max);
}

/** Asks for the angles that a radiograph cannot show. An empty field removes its value. */
export function TypedValuesDialog({results: {patient, measurementCase}, onClose}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatNumber} = useFormat();
  const formatStoredValue = (id) => {
    const value = measurementCase.typedValues[id] ?? null;
    return value === null ? '' : formatNumber(value, {fractionDigits: 2, trimsZeros: true});
  };
  const [texts, setTexts] = useState(() => Object.fromEntries(VALUE_IDS.map((id) => [id, formatStoredValue(id)])));
  const [isSubmitted, setIsSubmitted] = useState(false);

  const saveValues = () => {
    setIsSubmitted(true);
    if (VALUE_IDS.every((id) => isValidText(texts[id]))) {
      VALUE_IDS.forEach((id) => dispatch(setTypedValue({patientId: patient.id, id, value: parseDecimal(texts[id])})));
      onClose();
    }
  };

  return (
    <ConfirmDialog
      isVisible
      hasTextInput
      title={t('results.typedValues.title')}
      message={t('results.typedValues.message')}
      confirmLabel={t('common.save')}
      onConfirm={saveValues}
      onCancel={onClose}>
      {VALUE_IDS.map((id) => (
        <TextField
          key={id}
          label={t(`results.typedValues.${id}.label`)}
          hint={t(`results.typedValues.${id}.hint`)}
          error={isSubmitted && !isValidText(texts[id]) ? t('results.typedValues.invalid', ANGLE_LIMITS) : null}
          inputMode="decimal"
          returnKeyType="done"
          value={texts[id]}
          onChangeText={(text) => setTexts({...texts, [id]: text})}
          onSubmitEditing={saveValues}
        />
      ))}
    </ConfirmDialog>
  );
}
