import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {FIELD_UNITS, describeDirection} from '../../../components/vto/vtoTexts';
import {parseDecimal} from '../../../core/format/parseDecimal';
import {MOVE_LIMITS} from '../../../core/vto/moves';
import {useFormat} from '../../../hooks/useFormat';
import {EntryCard} from '../EntryCard';

const EXAMPLE_VALUE = -2.5;

function toggleSign(text) {
  const unsignedText = text.replace(/^\s*[+−–—-]/, '');
  return /^\s*[−–—-]/.test(text) ? unsignedText : `−${unsignedText}`;
}

/** Takes a typed value for one `field` of `segment`. iOS's decimal keypad has no minus key, so a button changes the sign. */
export function ValueEntry({segment, field, value, onSubmit, onClose}) {
  const {t} = useTranslation();
  const {formatNumber, formatQuantity} = useFormat();
  const [text, setText] = useState(value === 0 ? '' : formatNumber(value, {trimsZeros: true}));
  const [isInvalid, setIsInvalid] = useState(false);
  const name = t(`vto.fields.${field}`);
  const unit = FIELD_UNITS[field];
  const hint = t('vto.entry.hint', {
    positive: describeDirection(segment, field, 1, t).toLowerCase(),
    negative: describeDirection(segment, field, -1, t).toLowerCase(),
    limit: formatQuantity(MOVE_LIMITS[field], unit, {trimsZeros: true}),
  });
  const changeText = (nextText) => {
    setText(nextText);
    setIsInvalid(false);
  };
  const submitValue = () => {
    const typedValue = parseDecimal(text);
    if (typedValue === null) {
      setIsInvalid(true);
    } else {
      onSubmit(field, typedValue);
      onClose();
    }
  };
  const changeSign = () => changeText(toggleSign(text));
  return (
    <EntryCard
      title={t(`vto.segments.${segment}`)}
      leading={<IconButton icon="plus-minus-variant" isFilled label={t('vto.entry.changeSign')} onPress={changeSign} />}
      label={t('vto.entry.label', {field: name, unit})}
      submitLabel={t('vto.entry.apply')}
      hint={hint}
      error={isInvalid && t('vto.entry.invalid', {example: formatNumber(EXAMPLE_VALUE)})}
      inputMode="decimal"
      value={text}
      onChangeText={changeText}
      onSubmit={submitValue}
      onClose={onClose}
    />
  );
}
