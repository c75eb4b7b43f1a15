import {useTranslation} from 'react-i18next';
import {getLandmark} from '../../catalog/landmarks';
import {useFormat} from '../../hooks/useFormat';
import {Icon} from '../Icon';
import {describeOffset} from './attemptTexts';
import {FigureRow} from './FigureRow';
import {GRADE_STYLES} from './GradeBadge';

/** A scored landmark with its grade, direction and distance. Other props go to ListRow. */
export function AttemptRow({attempt, ...rowProps}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormat();
  const {code, grade, distanceMm} = attempt;
  const {icon, color} = GRADE_STYLES[grade];
  const {name} = getLandmark(code);
  const distance = distanceMm === null ? '' : formatQuantity(distanceMm, 'mm');
  const direction = describeOffset(attempt, {t, formatQuantity});
  return (
    <FigureRow
      accessible
      aria-label={[name, t(`practice.grades.${grade}`), distance, direction].filter(Boolean).join(', ')}
      testID={`attempt-${code}`}
      leading={<Icon name={icon} size={20} color={color} />}
      title={name}
      subtitle={direction}
      hasChevron={false}
      figure={distance}
      inlineFigure={t('practice.offset.away', {distance})}
      figureColor={color}
      {...rowProps}
    />
  );
}
