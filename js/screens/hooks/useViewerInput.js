import {useDispatch, useSelector} from 'react-redux';
import {selectSettings, updateSettings} from '../../state/settings';

/** Returns RadiographViewer's input props from the settings. The first stylus contact turns stylus mode on. */
export function useViewerInput() {
  const dispatch = useDispatch();
  const {inputMode, isLeftHanded} = useSelector(selectSettings);
  const onStylusDetected = () => inputMode === 'auto' && dispatch(updateSettings({inputMode: 'stylus'}));
  return {inputMode, isLeftHanded, onStylusDetected};
}
