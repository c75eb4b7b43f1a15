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
export function GradeBadge({grade, count}) {
  const {t} = useTranslation();
  const label = count ? t(`practice.gradeCounts.${grade}`, {count}) : t(`practice.grades.${grade}`);
  return <Badge {...GRADE_STYLES[grade]} label={label} />;
}
