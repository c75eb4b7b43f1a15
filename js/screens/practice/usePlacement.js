import {useMemo, useState} from 'react';
import {getLandmark} from '../../catalog/landmarks';
import {InputModeSwitch} from '../../components/viewer/InputModeSwitch';
import {NudgePad} from '../../components/viewer/NudgePad';
import {useServices} from '../../hooks/useServices';
import {useViewerInput} from '../hooks/useViewerInput';

/** Returns SampleWorkspace's `viewerProps`, `notice` and `footer` for placing and refining the one `point` of `code`. */
export function usePlacement({sample, code, point, onChange}) {
  const {haptics} = useServices();
  const {onInputModeChange, ...inputProps} = useViewerInput();
  const [nudgedPoint, setNudgedPoint] = useState(null);
  const markers = useMemo(() => (point ? [{id: code, ...point, variant: 'active'}] : []), [code, point]);
  const placePoint = (newPoint) => {
    haptics.trigger('placement');
    onChange(newPoint);
  };
  const nudgePoint = (newPoint) => {
    haptics.trigger('selection');
    setNudgedPoint(newPoint);
    onChange(newPoint);
  };
  return {
    viewerProps: {
      ...inputProps,
      markers,
      canPlace: true,
      inspectedPoint: nudgedPoint === point ? point : null,
      onPlace: placePoint,
      onMoveMarker: (markerId, newPoint) => placePoint(newPoint),
    },
    notice: <InputModeSwitch inputMode={inputProps.inputMode} onChange={onInputModeChange} />,
    footer: point && (
      <NudgePad
        label={code}
        name={getLandmark(code).name}
        point={point}
        mmPerPx={sample.mmPerPx}
        imageSize={sample}
        onMove={nudgePoint}
      />
    ),
  };
}
