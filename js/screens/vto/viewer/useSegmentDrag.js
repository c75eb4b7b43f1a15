import {useEffect, useMemo} from 'react';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {measureDistance} from '../../../core/geometry/vectors';
import {convertHandleDrag, describeGestureStart} from '../../../core/vto/gestures';
import {listHandles} from '../../../core/vto/handles';
import {createLivePath, resolveDrag} from '../../../core/vto/livePaths';
import {estimateProfile} from '../../../core/vto/moveOutline';
import {SEGMENT_IDS, setMove} from '../../../core/vto/moves';
import {placeSegments} from '../../../core/vto/transforms';

// A contact that travels fewer screen points than this only selects its segment.
const TAP_DISTANCE = 3;

function createProfilePaths(outline, setup, placements) {
  const profile = estimateProfile(outline, setup, placements);
  return profile ? [createLivePath(profile)] : [];
}

/**
 * Connects the viewer's handles to the moves. The segments follow a drag on the UI thread, through `resolvedDrag`, and
 * the profile through `profilePaths`; neither renders React. `onPreview` gets each `{move, clampedFields}`, or null.
 */
export function useSegmentDrag({outline, setup, moves, selectedSegment, onPreview, onEdit, onSelect}) {
  const placements = useMemo(() => placeSegments(setup, moves), [setup, moves]);
  const handles = useMemo(
    () => listHandles({outline, setup, placements}, selectedSegment),
    [outline, setup, placements, selectedSegment],
  );
  const gestureStarts = useMemo(
    () => setup.axis && Object.fromEntries(SEGMENT_IDS.map((id) => [id, describeGestureStart(setup, placements, id)])),
    [setup, placements],
  );
  const restingProfile = useMemo(() => createProfilePaths(outline, setup, placements), [outline, setup, placements]);
  const dragValue = useSharedValue(null);
  const viewValue = useSharedValue(null);
  const profilePaths = useSharedValue(restingProfile);
  const resolvedDrag = useDerivedValue(() => resolveDrag(dragValue.get(), handles, gestureStarts));
  useEffect(() => profilePaths.set(restingProfile), [profilePaths, restingProfile]);

  const onHandleDrag = (id, point, phase) => {
    const handle = handles.find((candidate) => candidate.id === id);
    if (!handle) {
      // The other hand changed the moves or the selection during the drag, which ends it.
      onPreview(null);
      profilePaths.set(restingProfile);
      return;
    }
    const edit = convertHandleDrag(gestureStarts[handle.segment], handle, point);
    if (phase === 'move') {
      profilePaths.set(createProfilePaths(outline, setup, placeSegments(setup, setMove(moves, edit.move))));
      onPreview(edit);
      return;
    }
    onPreview(null);
    if (phase === 'end' && measureDistance(handle, point) * viewValue.get().scale >= TAP_DISTANCE) {
      onEdit(edit);
      return;
    }
    profilePaths.set(restingProfile);
    if (phase === 'end') {
      onSelect(handle.segment);
    }
  };

  return {placements, handles, dragValue, viewValue, resolvedDrag, profilePaths, onHandleDrag};
}
