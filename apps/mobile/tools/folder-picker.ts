/** Runs before the app. No script can work the system's picker, so it answers with a real folder of the site's own. */
export function answerFolderPicker(): void {
  Object.assign(window, {
    showDirectoryPicker: async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle("Backups", { create: true }),
  });
}
