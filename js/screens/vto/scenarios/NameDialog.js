import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EntryCard} from '../EntryCard';
import {useSubmission} from './useSubmission';

/** Asks for a scenario's name. `onSubmit(name)` returns a promise; its failure is shown and the text is kept. */
export function NameDialog({title, hint, initialName, onSubmit, onClose}) {
  const {t} = useTranslation();
  const [name, setName] = useState(initialName);
  const {submitForm, isBusy, errorText} = useSubmission(() => onSubmit(name), onClose);
  return (
    <EntryCard
      {...{title, hint, isBusy, onClose}}
      label={t('vto.scenarios.name')}
      submitLabel={t('common.save')}
      error={errorText}
      returnKeyType="done"
      value={name}
      onChangeText={setName}
      onSubmit={submitForm}
    />
  );
}
