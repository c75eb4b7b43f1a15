import {CalibrationScreen} from '../../screens/calibration/CalibrationScreen';
import {ImageViewerScreen} from '../../screens/imageViewer/ImageViewerScreen';
import {TracingScreen} from '../../screens/tracing/TracingScreen';

// The swipe-back gesture would compete with panning the image.
const options = {gestureEnabled: false};

export const tracingRoutes = {
  tracing: {component: TracingScreen, options},
  calibration: {component: CalibrationScreen, options},
  imageViewer: {component: ImageViewerScreen, options},
};
