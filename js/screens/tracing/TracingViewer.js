import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getLandmark} from '../../catalog/landmarks';
import {getMeasurementGeometry} from '../../catalog/measurements';
import {Deferred} from '../../components/Deferred';
import {InputModeSwitch} from '../../components/viewer/InputModeSwitch';
import {NudgePad} from '../../components/viewer/NudgePad';
import {RadiographViewer} from '../../components/viewer/RadiographViewer';
import {ViewerControls} from '../../components/viewer/ViewerControls';
import {useViewerInsets} from '../../components/viewer/ViewerLayout';
import {ViewerNotice} from '../../components/viewer/ViewerNotice';
import {buildPolylineData, mergePaths} from '../../core/diagram/shapes';
import {toScreenPoint} from '../../core/viewer/viewTransform';
import {useLayout} from '../../hooks/useLayout';
import {getImageSource} from '../../image/getImageSource';
import {colors} from '../../theme/colors';
import {useViewerInput} from '../hooks/useViewerInput';
import {TracingNotice} from './TracingNotice';
import {useCloseUpNotice} from './useCloseUpNotice';
import {usePlacementHint} from './usePlacementHint';
import {useGuidedView} from './useGuidedView';

const MIN_WIDTH_FOR_PAD_AND_SCALE_BAR = 380;
const LINE_STYLE = {stroke: colors.darkPrimary, strokeWidth: 1.25, strokeOpacity: 0.85};

function useMeasurementLines(system, points) {
  const segments = useMemo(
    () =>
      system.diagram.measurementIds
        .flatMap((id) => getMeasurementGeometry(id, {points})?.lines ?? [])
        .filter(({kind}) => kind === 'segment'),
    [system, points],
  );
  return useCallback(
    (view) => {
      const paths = segments.map(({start, end}) =>
        buildPolylineData([start, end].map((point) => toScreenPoint(point, view))),
      );
      return mergePaths([...new Set(paths)], LINE_STYLE);
    },
    [segments],
  );
}

export function TracingViewer({session, viewerRef, adjustments}) {
  const {t} = useTranslation();
  const {isTablet, width} = useLayout();
  const {onInputModeChange, ...inputProps} = useViewerInput();
  const {patient, system, codes, points, statuses, code, selectedCode, canTrace} = session;
  const source = useMemo(() => getImageSource(patient), [patient]);
  const markers = useMemo(
    () =>
      codes
        .filter((id) => points[id])
        .map((id) => ({id, ...points[id], label: id, variant: id === selectedCode ? 'active' : statuses[id]})),
    [codes, points, statuses, selectedCode],
  );
  const canPlace = canTrace && code !== null;
  // While a landmark awaits its point, a tap on a marker places that point there.
  const canSelect = !canPlace || Boolean(points[code]);
  const {recordCoarsePoint, closeUpNotice} = useCloseUpNotice(session);
  const placePoint = (point, {isCoarse}) => {
    session.placePoint(point);
    if (isCoarse) {
      recordCoarsePoint(point);
    }
  };

  const nudgePad = canTrace && selectedCode && (
    <NudgePad
      label={selectedCode}
      name={getLandmark(selectedCode).name}
      point={points[selectedCode]}
      mmPerPx={patient.mmPerPx}
      imageSize={patient}
      onMove={session.nudgeSelectedPoint}
    />
  );
  const hint = usePlacementHint(markers.length, inputProps.inputMode);
  const footer = nudgePad || (canPlace && hint && <ViewerNotice {...hint} />);
  const showsScaleBar = isTablet || !footer || (Boolean(nudgePad) && width >= MIN_WIDTH_FOR_PAD_AND_SCALE_BAR);
  return (
    <RadiographViewer
      ref={viewerRef}
      source={source}
      imageSize={patient}
      label={t('tracing.viewer.label', {name: patient.label})}
      mmPerPx={showsScaleBar ? patient.mmPerPx : null}
      adjustments={adjustments}
      // The overview of a finished tracing stays centred: a shift would move the profile under the zoom buttons.
      fillsViewport={code !== null}
      focusRectangle={useGuidedView(viewerRef, session)}
      buildOverlay={useMeasurementLines(system, session.deferredPoints)}
      markers={markers}
      inspectedPoint={session.nudgedPoint}
      bottomInset={useViewerInsets().bottom}
      canPlace={canPlace}
      onPlace={placePoint}
      onMoveMarker={canTrace ? session.movePoint : undefined}
      onSelectMarker={canSelect ? session.selectPoint : undefined}
      {...(canTrace && inputProps)}>
      <Deferred>
        <ViewerControls viewerRef={viewerRef} hasFitButton={!isTablet} footer={footer}>
          {canTrace && <InputModeSwitch inputMode={inputProps.inputMode} onChange={onInputModeChange} />}
          <TracingNotice session={session} closeUpNotice={closeUpNotice} />
        </ViewerControls>
      </Deferred>
    </RadiographViewer>
  );
}
