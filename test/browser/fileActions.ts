import { drawPhoto } from "@crewpost/dev/files/drawPhoto";
import { expect, type Locator, type Page } from "@playwright/test";
import { getButton } from "./fixtures";

export async function chooseFiles(
  button: Locator,
  files: { name: string; mimeType: string; buffer: Buffer }[]
) {
  const [chooser] = await Promise.all([button.page().waitForEvent("filechooser"), button.click()]);
  await chooser.setFiles(files);
}

/** Resolves when the new thumbnails are shown. */
export async function addPhotos(page: Page, count: number, button = getButton(page, "Choose photos")) {
  const thumbnails = getButton(page, /^Photo \d+ of \d+$/);
  const initialCount = await thumbnails.count();
  const photo = { name: "photo.jpg", mimeType: "image/jpeg", buffer: await drawPhoto() };
  await chooseFiles(button, Array(count).fill(photo));
  await expect(thumbnails).toHaveCount(initialCount + count);
}

export async function drawOnSignaturePad(page: Page) {
  const pad = page.getByRole("img", { name: /^(Signature pad|Espacio para firmar)$/ });
  await pad.hover({ position: { x: 30, y: 60 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (let index = 1; index <= 5; index++)
    await page.mouse.move(x + 30 + index * 40, y + (index % 2 ? 25 : 70), { steps: 4 });
  await page.mouse.up();
}

export function countStoredFiles(page: Page, storeName: string) {
  return page.evaluate(async (name) => {
    // Opening a database that the app has not created yet would create it without its object store.
    if (!(await indexedDB.databases()).some((database) => database.name === name)) return 0;
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open(name));
    return getResult(database.transaction("files").objectStore("files").count());
  }, `crewpost.${storeName}`);
}
