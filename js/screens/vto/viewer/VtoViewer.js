import {memo, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {RadiographViewer} from '../../../components/viewer/RadiographViewer';
import {buildBeforeShapes} from '../../../core/vto/vtoFigure';
import {getImageSource} from '../../../image/getImageSource';
import {darkPalette} from '../../../theme/colors';
import {HandleDisc} from './HandleDisc';
import {LiveOutlines} from './LiveOutlines';
import {PivotMark} from './PivotMark';
import {useSegmentDrag} from './useSegmentDrag';

const IMAGE_OPACITY = 0.3;

/** The radiograph with the before and after outlines. Its props stay the same during a drag, so it does not render. */
export const VtoViewer = memo(function VtoViewer({viewerRef, patient, focusRectangle, ...dragProps}) {
  const {t} = useTranslation();
  const {outline, selectedSegment} = dragProps;
  const {placements, handles, dragValue, viewValue, resolvedDrag, profilePaths, onHandleDrag} =
    useSegmentDrag(dragProps);
  const buildOverlay = useCallback((view) => buildBeforeShapes(outline, view, darkPalette), [outline]);
  const discs = handles.filter(({isDisc}) => isDisc);
  const rotationDisc = discs.find(({isRotation}) => isRotation);
  const liveValues = {resolvedDrag, viewValue};
  return (
    <RadiographViewer
      ref={viewerRef}
      source={getImageSource(patient)}
      imageSize={patient}
      imageOpacity={IMAGE_OPACITY}
      label={t('vto.viewerLabel', {name: patient.label})}
      {...{focusRectangle, buildOverlay, handles, onHandleDrag, dragValue, viewValue}}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
        <Svg width="100%" height="100%">
          <LiveOutlines {...{outline, placements, selectedSegment, profilePaths}} {...liveValues} />
          {rotationDisc && <PivotMark pivot={placements[selectedSegment].pivot} disc={rotationDisc} {...liveValues} />}
        </Svg>
        {discs.map((disc) => (
          <HandleDisc key={disc.isRotation} disc={disc} {...liveValues} />
        ))}
      </View>
    </RadiographViewer>
  );
});

const styles = StyleSheet.create({layer: {pointerEvents: 'none'}});
