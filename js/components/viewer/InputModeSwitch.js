import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLayout} from '../../hooks/useLayout';
import {ViewerNotice} from './ViewerNotice';

const MIN_WIDTH_FOR_MESSAGE = 380;
const MODES = {stylus: {icon: 'pen', nextMode: 'finger'}, finger: {icon: 'gesture-tap', nextMode: 'stylus'}};

/** Says what places points and switches it. It appears in stylus mode, and stays so that a switch can be undone. */
export function InputModeSwitch({inputMode, onChange}) {
  const {t} = useTranslation();
  const [hasSwitched, setHasSwitched] = useState(false);
  const {width, fontScale} = useLayout();
  const showsMessage = width / fontScale >= MIN_WIDTH_FOR_MESSAGE;
  if (inputMode !== 'stylus' && !(hasSwitched && inputMode === 'finger')) {
    return null;
  }
  const {icon, nextMode} = MODES[inputMode];
  const switchMode = () => {
    setHasSwitched(true);
    onChange(nextMode);
  };
  return (
    <ViewerNotice
      icon={icon}
      title={t(`tracing.input.${inputMode}.title`)}
      message={showsMessage && t(`tracing.input.${inputMode}.message`)}
      actionLabel={t(`tracing.input.${inputMode}.action`)}
      onAction={switchMode}
    />
  );
}
