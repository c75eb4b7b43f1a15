import {ShapeCanvas} from '../../../components/ShapeCanvas';
import {buildStatusShapes} from '../../../core/practice/progressShapes';
import {lightPalette} from '../../../theme/colors';

const SIZE = 16;
const CENTER = {x: SIZE / 2, y: SIZE / 2};

/** The symbol that the atlas map uses for a landmark that is, or is not, on target. */
export function StatusMark({isOnTarget}) {
  const shapes = buildStatusShapes([{center: CENTER, isOnTarget}], SIZE - 2, lightPalette);
  return <ShapeCanvas shapes={shapes} width={SIZE} height={SIZE} />;
}
