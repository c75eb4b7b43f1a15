import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

/** Returns `submitForm`, which awaits `write`, one call at a time, and then calls `onSuccess` or sets `errorText`. */
export function useSubmission(write, onSuccess) {
  const {t} = useTranslation();
  const isPending = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState(null);
  const submitForm = async () => {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    setIsBusy(true);
    setErrorCode(null);
    try {
      await write();
      onSuccess();
    } catch (error) {
      setErrorCode(error.code);
    }
    isPending.current = false;
    setIsBusy(false);
  };
  return {submitForm, isBusy, errorText: errorCode && t(`errors.${errorCode}`)};
}
