import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {TextField} from '../../../components/TextField';
import {useSubmission} from './useSubmission';

/** Asks for a scenario's name. `onSubmit(name)` returns a promise; its failure is shown and the text is kept. */
export function NameDialog({title, confirmLabel, initialName, onSubmit, onClose, children}) {
  const {t} = useTranslation();
  const [name, setName] = useState(initialName);
  const {submit, isBusy, errorText} = useSubmission(() => onSubmit(name), onClose);
  return (
    <ConfirmDialog isVisible hasTextInput onConfirm={submit} onCancel={onClose} {...{title, confirmLabel, isBusy}}>
      <TextField
        label={t('vto.scenarios.name')}
        error={errorText}
        autoFocus
        selectTextOnFocus
        disableFullscreenUI
        returnKeyType="done"
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      {children}
    </ConfirmDialog>
  );
}
