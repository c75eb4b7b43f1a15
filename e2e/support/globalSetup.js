import {startPreviewServer} from './previewServer';

export default async function setUpPreview() {
  globalThis.stopPreviewServer = await startPreviewServer();
}
