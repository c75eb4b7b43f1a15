import {useLayout} from '../hooks/useLayout';
import {IconDisc} from './IconDisc';

/** A row's icon. At a large text size it leaves its width to the text. */
export function RowIcon(props) {
  return useLayout().hasLargeText ? null : <IconDisc {...props} />;
}
