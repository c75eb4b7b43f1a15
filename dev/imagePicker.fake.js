/** Fakes both pickers. `chooseFile()` stands for the user, and resolves to `{name, bytes}` or null. */
export function createFakeImagePicker({switches}, fileSystem, chooseFile = async () => null) {
  async function pickFromFiles() {
    const file = await chooseFile();
    return file && {uri: fileSystem.writeTemporaryFile(file.name, file.bytes), fileName: file.name};
  }

  async function pickFromLibrary() {
    if (switches.isPermissionDenied) {
      throw Object.assign(new Error('Photo access is denied (switches.isPermissionDenied).'), {
        code: 'permissionDenied',
      });
    }
    const file = await pickFromFiles();
    return file && {...file, fileName: null};
  }

  return {pickFromLibrary, pickFromFiles};
}
