import {captureRef} from 'react-native-view-shot';

export const viewCapture = {
  /** Returns the view as a data URI at the screen's pixel density. `format` is "jpeg" or "png". */
  captureView: (viewRef, {format, quality = 1}) =>
    captureRef(viewRef, {format: format === 'jpeg' ? 'jpg' : format, quality, result: 'data-uri'}),
};
