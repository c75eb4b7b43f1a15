import {createFakeBilling} from './billing.fake';
import {createFakeDevice} from './createFakeDevice';
import {createFakeFileSystem} from './fileSystem.fake';
import {createFakeImagePicker} from './imagePicker.fake';
import {createFakeImageProcessor} from './imageProcessor.fake';
import {createFakeKeyValueStorage} from './keyValueStorage.fake';
import {createFakeNetworkStatus} from './networkStatus.fake';
import {createFakePdfGenerator} from './pdfGenerator.fake';

const ONE_PIXEL_PNG_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==';

function createLocale(languageTag) {
  const decimalPart = new Intl.NumberFormat(languageTag).formatToParts(0.5).find(({type}) => type === 'decimal');
  return {languageTag, decimalSeparator: decimalPart.value, regionCode: new Intl.Locale(languageTag).region ?? null};
}

/**
 * Creates the services for one launch of the app on `device`, without `components`. The preview passes the browser's
 * versions of `createUri`, `chooseFile`, `renderBytes` and `captureView`; the defaults run in plain Node.
 */
export function createFakeServices({
  device = createFakeDevice(),
  createUri,
  chooseFile,
  renderBytes,
  captureView = async () => ONE_PIXEL_PNG_URI,
} = {}) {
  const {switches, calls} = device;
  const fileSystem = createFakeFileSystem(device, createUri);
  const networkStatus = createFakeNetworkStatus(device);

  function setSwitches(changes) {
    const wasOffline = switches.isOffline;
    Object.assign(switches, changes);
    if (switches.isOffline !== wasOffline) {
      networkStatus.notifyListeners();
    }
  }

  return {
    billing: createFakeBilling(device),
    keyValueStorage: createFakeKeyValueStorage(device),
    fileSystem,
    imagePicker: createFakeImagePicker(device, fileSystem, chooseFile),
    imageProcessor: createFakeImageProcessor(fileSystem, renderBytes),
    viewCapture: {captureView},
    pdfGenerator: createFakePdfGenerator(device, fileSystem),
    shareSheet: {shareFile: async (options) => calls.share.push(options)},
    mailComposer: {
      isAvailable: async () => switches.hasMailAccount,
      composeMail: async (options) => calls.mail.push(options),
    },
    haptics: {trigger: (kind) => calls.haptics.push(kind)},
    networkStatus,
    locale: createLocale(switches.languageTag),
    // For tests and the preview's panel; the app does not read these.
    switches,
    setSwitches,
    calls,
  };
}
