import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {validatePatient} from '../../core/patients/validatePatient';
import {discardImage} from '../../state/imageThunks';

// These fields describe the image, so a replacement does not inherit them: an old date would choose the wrong norms.
const NEW_IMAGE_FIELDS = {takenAt: null, isNaturalHeadPosition: false};
const NEW_PATIENT = {label: '', sex: 'U', birthDate: null, ...NEW_IMAGE_FIELDS};

function getInitialFields({label, sex, birthDate, takenAt, isNaturalHeadPosition} = NEW_PATIENT) {
  return {label, sex, birthDate, takenAt, isNaturalHeadPosition};
}

/**
 * Holds the editor's fields and newly chosen image; `patient` is undefined for a new one. `errorCodes` has an entry
 * for each invalid field, but reports a missing label or image only after `validate()`, which returns the names of
 * the invalid fields.
 */
export function usePatientForm(patient) {
  const dispatch = useDispatch();
  const [isNew] = useState(!patient);
  const [initialFields] = useState(() => getInitialFields(patient));
  const [editedFields, setEditedFields] = useState({});
  const [image, setImage] = useState(null);
  const [isValidated, setIsValidated] = useState(false);
  useEffect(
    () => () => {
      if (image) {
        dispatch(discardImage(image));
      }
    },
    [dispatch, image],
  );

  const fields = {...initialFields, ...(image && NEW_IMAGE_FIELDS), ...editedFields};
  const allErrorCodes = {...validatePatient(fields), ...(isNew && !image && {image: 'imageRequired'})};
  const isShown = ([, code]) => isValidated || !['labelRequired', 'imageRequired'].includes(code);
  return {
    fields,
    image,
    errorCodes: Object.fromEntries(Object.entries(allErrorCodes).filter(isShown)),
    isDirty: image !== null || Object.keys(fields).some((name) => fields[name] !== initialFields[name]),
    setField: (name, value) => setEditedFields((previous) => ({...previous, [name]: value})),
    setImage,
    validate() {
      setIsValidated(true);
      return Object.keys(allErrorCodes);
    },
  };
}
