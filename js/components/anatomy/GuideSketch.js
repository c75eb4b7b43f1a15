import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {ATLAS} from '../../catalog/anatomy';
import {buildGuideShapes} from '../../core/anatomy/buildGuideShapes';
import {radii} from '../../theme/spacing';
import {usePalette} from '../../theme/ToneProvider';
import {ShapeCanvas} from '../ShapeCanvas';

/** A rounded tile that shows where the landmark `code` lies, with its structure highlighted. */
export const GuideSketch = memo(function GuideSketch({code, isMirrored = false, width, height = width, label, style}) {
  const palette = usePalette();
  return (
    <ShapeCanvas
      shapes={buildGuideShapes(ATLAS, code, {width, height, isMirrored, palette})}
      width={width}
      height={height}
      label={label}
      style={[styles.tile, {backgroundColor: palette.surfaceVariant}, style]}
    />
  );
});

const styles = StyleSheet.create({tile: {borderRadius: radii.card, overflow: 'hidden'}});
