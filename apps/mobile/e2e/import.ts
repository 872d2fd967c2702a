import { expect } from "./app";

/** Taps `button` and answers the file chooser. The name says nothing, since only the content counts. */
export async function chooseFile(app, content, button = app.id("import-file")) {
  const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), button.tap()]);
  await chooser.setFiles({
    name: "file",
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
}

export async function confirmImport(app) {
  await app.id("import-confirm").tap();
  await app.id("import-done").tap({ timeout: 60_000 });
  await expect(app.field).toBeVisible();
}
