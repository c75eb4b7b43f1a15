import {useMemo} from 'react';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import {IDENTITY, buildLivePathData, createLivePath, getDragTransform} from '../../../core/vto/livePaths';
import {isSegmentMoved, moveSegmentOutline} from '../../../core/vto/moveOutline';
import {SEGMENT_IDS} from '../../../core/vto/moves';
import {getVtoStyles, isFilled} from '../../../core/vto/vtoFigure';
import {darkPalette} from '../../../theme/colors';

export const AnimatedPath = Animated.createAnimatedComponent(Path);

const STYLES = getVtoStyles(darkPalette);
const UNSELECTED_STYLE = {strokeWidth: 1.4, strokeOpacity: 0.85, fillOpacity: 0.1};
const SELECTED_STYLE = {fillOpacity: 0.24};

function SegmentPath({segment, paths, isShown, resolvedDrag, viewValue, ...attributes}) {
  const animatedProps = useAnimatedProps(() => {
    const view = viewValue.get();
    const transform = getDragTransform(resolvedDrag.get(), segment);
    return {d: view && (transform || isShown) ? buildLivePathData(paths, transform ?? IDENTITY, view) : ''};
  });
  return <AnimatedPath testID={`vtoShape-${segment}`} animatedProps={animatedProps} {...attributes} />;
}

function listParts(outline, placements) {
  return SEGMENT_IDS.flatMap((segment) => {
    const structures = moveSegmentOutline(outline, placements, segment);
    const createPart = (hasFill) => {
      const paths = structures.filter((structure) => isFilled(structure) === hasFill).map(createLivePath);
      return {segment, hasFill, paths};
    };
    return [createPart(false), createPart(true)].filter(({paths}) => paths.length > 0);
  });
}

/** The "after" outlines: the segments that are moved, selected or dragged, and the shared value `profilePaths`. */
export function LiveOutlines({outline, placements, selectedSegment, profilePaths, resolvedDrag, viewValue}) {
  const parts = useMemo(() => listParts(outline, placements), [outline, placements]);
  const profileProps = useAnimatedProps(() => {
    const view = viewValue.get();
    return {d: view ? buildLivePathData(profilePaths.get(), IDENTITY, view) : ''};
  });
  return (
    <>
      {parts.map(({segment, hasFill, paths}) => (
        <SegmentPath
          key={`${segment}/${hasFill}`}
          {...{segment, paths, resolvedDrag, viewValue}}
          {...STYLES.after}
          {...(segment === selectedSegment ? SELECTED_STYLE : UNSELECTED_STYLE)}
          fill={hasFill ? STYLES.afterFill.fill : 'none'}
          isShown={segment === selectedSegment || isSegmentMoved(placements, segment)}
        />
      ))}
      <AnimatedPath testID="vtoProfile" fill="none" animatedProps={profileProps} {...STYLES.profile} />
    </>
  );
}
