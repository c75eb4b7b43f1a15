import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectSystem, selectTracing} from '../../state/tracingSelectors';

/** Returns a tile's system, the texts about its points, and the accessible name that joins them. */
export function useTileStatus({patientId, systemId, hasProgress}) {
  const {t} = useTranslation();
  const system = useSelector((state) => selectSystem(state, systemId));
  const tracing = useSelector((state) => selectTracing(state, patientId, systemId));
  const isTraced = hasProgress && tracing.isStarted && tracing.status === 'complete';
  const hasPlacedPoints = hasProgress && !isTraced && tracing.placedCount > 0;
  const pointsText = t('library.points', {count: tracing.requiredCount});
  const placedText = hasPlacedPoints ? t('patients.picker.placed', {count: tracing.placedCount}) : null;
  const fractionText = hasPlacedPoints
    ? t('patients.picker.placedOf', {placed: tracing.placedCount, required: tracing.requiredCount})
    : null;
  const nameParts = [
    system.name,
    system.isProvisional && t('patients.picker.provisional'),
    pointsText,
    placedText,
    isTraced && t('patients.picker.traced'),
  ];
  return {system, isTraced, pointsText, placedText, fractionText, accessibleName: nameParts.filter(Boolean).join(', ')};
}
