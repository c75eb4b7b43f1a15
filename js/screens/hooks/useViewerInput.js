import {useDispatch, useSelector} from 'react-redux';
import {selectSettings, updateSettings} from '../../state/settings';

/**
 * Returns RadiographViewer's input props from the settings, and `onInputModeChange` for InputModeSwitch.
 * The first stylus contact turns stylus mode on, unless the user has chosen a mode.
 */
export function useViewerInput() {
  const dispatch = useDispatch();
  const {inputMode, isLeftHanded} = useSelector(selectSettings);
  const onInputModeChange = (mode) => dispatch(updateSettings({inputMode: mode}));
  const onStylusDetected = () => inputMode === 'auto' && onInputModeChange('stylus');
  return {inputMode, isLeftHanded, onStylusDetected, onInputModeChange};
}
