export default async function tearDownPreview() {
  await globalThis.stopPreviewServer();
}
