import {KeyboardAwareScrollView, KeyboardProvider} from 'react-native-keyboard-controller';
import {createBilling} from './billing';
import {DatePicker} from './DatePicker';
import {fileSystem} from './fileSystem';
import {haptics} from './haptics';
import {imagePicker} from './imagePicker';
import {imageProcessor} from './imageProcessor';
import {keyValueStorage} from './keyValueStorage';
import {readLocale} from './locale';
import {mailComposer} from './mailComposer';
import {createNetworkStatus} from './networkStatus';
import {createPdfGenerator} from './pdfGenerator';
import {PdfViewer} from './PdfViewer';
import {shareSheet} from './shareSheet';
import {viewCapture} from './viewCapture';

/** Returns the adapters for iOS and Android. */
export function createServices() {
  return {
    billing: createBilling(),
    fileSystem,
    haptics,
    imagePicker,
    imageProcessor,
    keyValueStorage,
    locale: readLocale(),
    mailComposer,
    networkStatus: createNetworkStatus(),
    pdfGenerator: createPdfGenerator(),
    shareSheet,
    viewCapture,
    components: {DatePicker, KeyboardAwareScrollView, KeyboardProvider, PdfViewer},
  };
}
