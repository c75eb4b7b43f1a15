import {IconDisc} from '../../components/IconDisc';
import {useLayout} from '../../hooks/useLayout';

/** A row's icon. At a large text size it leaves its width to the text. */
export function SettingIcon(props) {
  return useLayout().hasLargeText ? null : <IconDisc {...props} />;
}
