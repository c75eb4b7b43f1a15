import {useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {findPromptAfterAnswer} from '../../core/tracing/promptOrder';
import {useServices} from '../../hooks/useServices';
import {selectLandmarks, selectRedoCode, selectUndoCode} from '../../state/landmarkSelectors';
import {
  markLandmarkNotVisible,
  placeLandmark,
  redoLandmark,
  removeLandmark,
  undoLandmark,
} from '../../state/landmarkThunks';

/** Returns the edits of the tracing, which also move the prompt. `selectedCode` is the point that the arrows move. */
export function useLandmarkEditing(data, prompt) {
  const dispatch = useDispatch();
  const store = useStore();
  const {haptics} = useServices();
  const {patient, system, points, landmarks, codes, canTrace} = data;
  const {code, request, showPrompt} = prompt;
  const target = {patientId: patient.id, systemId: system.id};
  // The history belongs to the patient. A step on a landmark that this tracing does not show would change it unseen.
  const canUndo = useSelector((state) => codes.includes(selectUndoCode(state, patient.id)));
  const canRedo = useSelector((state) => codes.includes(selectRedoCode(state, patient.id)));
  // A point other than the prompted one stays selected until the prompt changes.
  const [selection, setSelection] = useState(null);
  const [nudgedPoint, setNudgedPoint] = useState(null);
  const preferredCode = selection?.request === request ? selection.code : code;
  const selectedCode = points[preferredCode] ? preferredCode : null;

  const answerPrompt = async (thunk) => {
    const result = dispatch(thunk);
    const nextCode = findPromptAfterAnswer(data, code);
    haptics.trigger(nextCode === null ? 'success' : 'placement');
    showPrompt(nextCode);
    // A failed save removes the answer again, so its prompt returns.
    if ((await result).error) {
      showPrompt(code);
    }
  };
  // A prompt that still awaits its point stays open.
  const selectEditedPoint = (pointCode) =>
    points[code] ? showPrompt(pointCode, {keepsView: true}) : setSelection({code: pointCode, request});
  const movePoint = (pointCode, point) => {
    dispatch(placeLandmark({...target, code: pointCode, point}));
    haptics.trigger('placement');
    selectEditedPoint(pointCode);
  };
  const replayStep = async (thunk) => {
    const {payload: changedCode} = await dispatch(thunk);
    if (!codes.includes(changedCode)) {
      return;
    }
    const currentLandmarks = selectLandmarks(store.getState(), patient.id);
    if (!currentLandmarks[changedCode]) {
      showPrompt(changedCode);
    } else if (!landmarks[changedCode]) {
      showPrompt(findPromptAfterAnswer({...data, landmarks: currentLandmarks}, changedCode));
    } else {
      selectEditedPoint(changedCode);
    }
  };

  return {
    selectedCode,
    nudgedPoint,
    canUndo: canTrace && canUndo,
    canRedo: canTrace && canRedo,
    undo: () => replayStep(undoLandmark(patient.id)),
    redo: () => replayStep(redoLandmark(patient.id)),
    movePoint,
    selectPoint: (pointCode) =>
      code === null ? showPrompt(pointCode, {keepsView: true}) : selectEditedPoint(pointCode),
    placePoint: (point) =>
      points[code] ? movePoint(code, point) : answerPrompt(placeLandmark({...target, code, point})),
    nudgeSelectedPoint: (point) => {
      dispatch(placeLandmark({...target, code: selectedCode, point}));
      haptics.trigger('selection');
      setNudgedPoint(point);
    },
    toggleNotVisible: () =>
      data.statuses[code] === 'notVisible'
        ? dispatch(removeLandmark({...target, code}))
        : answerPrompt(markLandmarkNotVisible({...target, code})),
  };
}
