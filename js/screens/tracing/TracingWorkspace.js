import {useRef, useState} from 'react';
import {Deferred} from '../../components/Deferred';
import {ImageAdjustmentSheet} from '../../components/viewer/ImageAdjustmentSheet';
import {useImageAdjustments} from '../../components/viewer/useImageAdjustments';
import {ViewerLayout} from '../../components/viewer/ViewerLayout';
import {useLayout} from '../../hooks/useLayout';
import {ToneProvider} from '../../theme/ToneProvider';
import {CompactPanel} from './CompactPanel';
import {LandmarkSheet} from './LandmarkSheet';
import {TabletPanel} from './TabletPanel';
import {TracingAppBar, TracingRail, TracingTitle} from './TracingToolbars';
import {TracingViewer} from './TracingViewer';
import {useTracingSession} from './useTracingSession';

/** The Tracing screen once the patient's points are loaded. */
export function TracingWorkspace({params}) {
  const {isTablet, isLandscape} = useLayout();
  const session = useTracingSession(params);
  const viewerRef = useRef(null);
  const [adjustments, setAdjustments] = useImageAdjustments();
  const [openSheet, setOpenSheet] = useState(null);
  const openImageSheet = () => setOpenSheet('image');
  const closeSheet = () => setOpenSheet(null);
  const fitImage = () => viewerRef.current.showRectangle();

  const appBar = isTablet ? (
    <TracingTitle session={session} />
  ) : (
    <TracingAppBar session={session} onAdjustImage={openImageSheet} />
  );
  const rail = isTablet && <TracingRail session={session} onAdjustImage={openImageSheet} onFitImage={fitImage} />;
  const panel =
    isTablet && isLandscape ? (
      <TabletPanel session={session} />
    ) : (
      <CompactPanel session={session} onOpenList={() => setOpenSheet('landmarks')} />
    );
  // A placed point is drawn before the rest of the screen follows. A new layout is drawn at once.
  const deferElement = (element) => <Deferred key={`${isTablet}/${isLandscape}`}>{element}</Deferred>;
  return (
    <ToneProvider tone="dark">
      <ViewerLayout
        testID="tracingScreen"
        appBar={deferElement(appBar)}
        rail={rail && deferElement(rail)}
        panel={deferElement(panel)}>
        <TracingViewer session={session} viewerRef={viewerRef} adjustments={adjustments} />
      </ViewerLayout>
      <ImageAdjustmentSheet
        isVisible={openSheet === 'image'}
        adjustments={adjustments}
        hasRail={isTablet}
        onChange={setAdjustments}
        onClose={closeSheet}
      />
      {openSheet === 'landmarks' && <LandmarkSheet session={session} onClose={closeSheet} />}
    </ToneProvider>
  );
}
