import {useCallback, useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {findFirstPrompt} from '../../core/tracing/promptOrder';
import {setResumeCode} from '../../state/tracingThunks';

/**
 * Holds the current prompt and stores it for the next visit. Returns `{code, request, showPrompt}`; `code` is null at
 * the end of the tracing, and `request` is a new object for each call of `showPrompt(code, {keepsView})`.
 */
export function usePrompt(data, params) {
  const dispatch = useDispatch();
  const {patient, system, tracing, codes, canTrace, isComplete} = data;
  const firstCode = findFirstPrompt(data);
  const [request, setRequest] = useState({code: params.landmarkCode ?? tracing.resumeCode ?? firstCode});

  // Another screen can return here with a landmark to place.
  const [handledParams, setHandledParams] = useState(params);
  if (params !== handledParams) {
    setHandledParams(params);
    if (params.landmarkCode) {
      setRequest({code: params.landmarkCode});
    }
  }

  const isValid = request.code === null ? isComplete : codes.includes(request.code);
  const code = isValid ? request.code : firstCode;
  // The first missing landmark needs no record, so placing points in order costs one write each.
  const resumeCode = code === firstCode ? null : code;
  useEffect(() => {
    if (canTrace) {
      dispatch(setResumeCode({patientId: patient.id, systemId: system.id, code: resumeCode}));
    }
  }, [dispatch, canTrace, patient.id, system.id, resumeCode]);

  const showPrompt = useCallback((nextCode, options) => setRequest({code: nextCode, ...options}), []);
  return {code, request, showPrompt};
}
