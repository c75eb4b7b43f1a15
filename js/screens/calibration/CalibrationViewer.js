import {useCallback, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {InputModeSwitch} from '../../components/viewer/InputModeSwitch';
import {NudgePad} from '../../components/viewer/NudgePad';
import {RadiographViewer} from '../../components/viewer/RadiographViewer';
import {ViewerControls} from '../../components/viewer/ViewerControls';
import {buildPolylineData} from '../../core/diagram/shapes';
import {toScreenPoint} from '../../core/viewer/viewTransform';
import {getImageSource} from '../../image/getImageSource';
import {colors} from '../../theme/colors';
import {useViewerInput} from '../hooks/useViewerInput';
import {CalibrationNotice} from './CalibrationNotice';

export function CalibrationViewer({patient, calibration, adjustments, canEdit}) {
  const {t} = useTranslation();
  const viewerRef = useRef(null);
  const {onInputModeChange, ...inputProps} = useViewerInput();
  const {points, selectedIndex, setPoint} = calibration;
  const [nudgedPoint, setNudgedPoint] = useState(null);
  const source = useMemo(() => getImageSource(patient), [patient]);
  const markers = useMemo(
    () =>
      points.map((point, id) => ({
        id,
        ...point,
        label: `${id + 1}`,
        variant: id === selectedIndex && points.length === 2 ? 'active' : 'placed',
      })),
    [points, selectedIndex],
  );
  const buildOverlay = useCallback(
    (view) => {
      const d = buildPolylineData(points.map((point) => toScreenPoint(point, view)));
      return points.length === 2 ? [{type: 'path', d, stroke: colors.highlight, strokeWidth: 1.5}] : [];
    },
    [points],
  );
  const nudgeSelectedPoint = (point) => {
    setPoint(selectedIndex, point);
    setNudgedPoint(point);
  };
  const isMarked = points.length === 2;
  const editProps = {
    ...inputProps,
    canPlace: !isMarked,
    onPlace: (point) => setPoint(points.length, point),
    onMoveMarker: setPoint,
    onSelectMarker: isMarked ? calibration.setSelectedIndex : undefined,
  };

  // Rulers lie along the top or the sides of the image, so everything that floats stays at the bottom.
  const footer = (
    <>
      <CalibrationNotice patient={patient} calibration={calibration} />
      {canEdit && <InputModeSwitch inputMode={inputProps.inputMode} onChange={onInputModeChange} />}
      {selectedIndex !== null && (
        <NudgePad
          label={t('tracing.calibration.markLabel', {number: selectedIndex + 1})}
          name={t('tracing.calibration.mark', {number: selectedIndex + 1})}
          point={points[selectedIndex]}
          imageSize={patient}
          onMove={nudgeSelectedPoint}
        />
      )}
    </>
  );
  return (
    <RadiographViewer
      ref={viewerRef}
      source={source}
      imageSize={patient}
      label={t('tracing.viewer.label', {name: patient.label})}
      adjustments={adjustments}
      markers={markers}
      buildOverlay={buildOverlay}
      inspectedPoint={nudgedPoint}
      {...(canEdit && editProps)}>
      <ViewerControls viewerRef={viewerRef} isZoomAtBottom footer={footer} />
    </RadiographViewer>
  );
}
