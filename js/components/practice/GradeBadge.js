import {useTranslation} from 'react-i18next';
import {Badge} from '../Badge';

/** The icon and palette roles of each grade. */
export const GRADE_STYLES = {
  onTarget: {icon: 'check-circle', color: 'primary', backgroundColor: 'primaryContainer'},
  nearMiss: {icon: 'circle-half-full', color: 'warning', backgroundColor: 'warningContainer'},
  offTarget: {icon: 'close-circle-outline', color: 'error', backgroundColor: 'errorContainer'},
  skipped: {icon: 'minus-circle-outline', color: 'textSecondary', backgroundColor: 'surfaceVariant'},
};

/** A grade as icon, word and colour together, preceded by `count` when there is one. */
export function GradeBadge({grade, count, style}) {
  const {t} = useTranslation();
  const name = t(`practice.grades.${grade}`);
  return <Badge {...GRADE_STYLES[grade]} label={count ? `${count} ${name.toLowerCase()}` : name} style={style} />;
}
