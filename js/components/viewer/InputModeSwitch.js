import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ViewerNotice} from './ViewerNotice';

const MODES = {stylus: {icon: 'draw-pen', nextMode: 'finger'}, finger: {icon: 'gesture-tap', nextMode: 'stylus'}};

/** Says what places points and switches it. It appears in stylus mode, and stays so that a switch can be undone. */
export function InputModeSwitch({inputMode, onChange}) {
  const {t} = useTranslation();
  const [hasSwitched, setHasSwitched] = useState(false);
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
      message={t(`tracing.input.${inputMode}.message`)}
      actionLabel={t(`tracing.input.${inputMode}.action`)}
      onAction={switchMode}
    />
  );
}
