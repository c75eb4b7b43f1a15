import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {findNextPrompt, findPreviousPrompt} from '../../core/tracing/promptOrder';
import {setOptionalGroups} from '../../state/tracingThunks';
import {useLandmarkEditing} from './useLandmarkEditing';
import {usePrompt} from './usePrompt';
import {useTracingData} from './useTracingData';

/** Returns the tracing's data, its prompt and every action on it, for the parts of the screen to share. */
export function useTracingSession(params) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const data = useTracingData(params);
  const prompt = usePrompt(data, params);
  const editing = useLandmarkEditing(data, prompt);
  const {code, showPrompt} = prompt;
  const target = {patientId: params.patientId, systemId: params.systemId};
  const previousCode = findPreviousPrompt(data, code);
  const nextCode = code === null ? null : findNextPrompt(data, code);

  const toggleGroup = (group) => {
    const chosenIds = data.tracing.optionalGroupIds;
    const isChosen = chosenIds.includes(group.id);
    const optionalGroupIds = isChosen ? chosenIds.filter((id) => id !== group.id) : [...chosenIds, group.id];
    dispatch(setOptionalGroups({...target, optionalGroupIds}));
    const missingCode = group.landmarkCodes.find((groupCode) => !data.landmarks[groupCode]);
    if (!isChosen && missingCode) {
      showPrompt(missingCode);
    }
  };

  return {
    ...data,
    ...editing,
    prompt,
    code,
    showPrompt,
    toggleGroup,
    hasPrevious: previousCode !== undefined,
    hasNext: nextCode !== code,
    showPrevious: () => showPrompt(previousCode),
    showNext: () => showPrompt(nextCode),
    resultsLabelKey: data.isComplete ? 'tracing.actions.results' : 'tracing.actions.previewResults',
    openResults: () => navigation.navigate('results', target),
  };
}
