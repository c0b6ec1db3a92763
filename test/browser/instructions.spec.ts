import { readFile } from "node:fs/promises";
import { fileRoutes } from "@crewpost/core/files/routes";
import { instructionRoutes } from "@crewpost/core/instructions/routes";
import { drawPdf } from "@crewpost/dev/files/drawPdf";
import { uploadFile, uploadPhoto } from "@crewpost/dev/files/uploadFiles";
import { expect } from "@playwright/test";
import { drawSidewaysPhoto, inspectImage } from "../support/images";
import { buildSection, publishSections } from "../support/instructions";
import { chooseFiles, countStoredFiles } from "./fileActions";
import { fillFields, getButton, getField, getText, signOut, test } from "./fixtures";

const drawDataSheet = () =>
  drawPdf({ title: "Floor stripper", rows: [["If in eyes", "Rinse for 15 minutes"]] });

test("an admin writes instructions with a sideways photo and a PDF, across a restart", async ({
  organisation,
  openApp
}) => {
  const { admin } = organisation;
  const { id: jobId } = await organisation.createJob();
  const { page } = await openApp({ actor: admin, path: `jobs/${jobId}` });
  await getButton(page, /^Write site instructions/).click();
  await fillFields(page, { Title: "Chemicals", Text: "Wear gloves." });
  await chooseFiles(getButton(page, "Take photo"), [
    { name: "IMG_0001.jpg", mimeType: "image/jpeg", buffer: await drawSidewaysPhoto() }
  ]);
  const thumbnail = getButton(page, "Photo 1 of 1").locator("img");
  await expect(thumbnail).toHaveJSProperty("naturalWidth", 1200);
  await chooseFiles(getButton(page, "Attach PDF"), [
    { name: "Stripper SDS.pdf", mimeType: "application/pdf", buffer: await drawDataSheet() }
  ]);
  await expect(getText(page, "Stripper SDS")).toBeVisible();
  await getButton(page, "Add section").click();
  await getField(page, "Title").nth(1).fill("When you arrive");
  await getButton(page, "Move up").nth(1).click();
  await expect(getField(page, "Title").first()).toHaveValue("When you arrive");

  await page.reload();
  await expect(getText(page, "Draft, not published yet")).toBeVisible();
  await expect(thumbnail).toHaveJSProperty("naturalHeight", 1600);
  await getButton(page, "Publish").click();
  await expect(getText(page, "Instructions published")).toBeVisible();

  const { latest } = await admin.call(instructionRoutes.getInstructions, { params: { jobId } });
  expect(latest.sections).toMatchObject([
    { title: "When you arrive" },
    { title: "Chemicals", body: "Wear gloves.", attachments: [{ name: "Stripper SDS" }] }
  ]);
  const photo = await admin.call(fileRoutes.getFile, { params: { id: latest.sections[1].photoIds[0] } });
  expect(await inspectImage(photo)).toMatchObject({ width: 1200, height: 1600, topRightColor: "red" });

  await page.goto(`/app/jobs/${jobId}/instructions/edit`);
  await expect(getField(page, "Title")).toHaveCount(2);
  await expect(getText(page, "Draft, not published yet")).toBeHidden();
});

test("an editor is warned when another admin publishes, and can take that version", async ({
  organisation,
  openApp
}) => {
  const { id: jobId } = await organisation.createJob();
  const otherAdmin = await organisation.createMember("admin", { name: "Ana Ruiz" });
  const { page } = await openApp({ actor: organisation.admin, path: `jobs/${jobId}/instructions/edit` });
  await fillFields(page, { Title: "Patrols" });
  await publishSections(otherAdmin, jobId, [buildSection("Gate duty")]);
  await expect(
    getText(page, "Ana Ruiz published a newer version. Publishing yours replaces it.")
  ).toBeVisible();
  await expect(getField(page, "Title")).toHaveValue("Patrols");
  await getButton(page, "Discard").click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
  await expect(getField(page, "Title")).toHaveValue("Gate duty");
  await expect(getButton(page, "Discard")).toBeHidden();
});

test("instructions that were never opened are read and acknowledged offline after a restart, with photo and PDF", async ({
  organisation,
  openApp
}) => {
  const { admin } = organisation;
  const { id: jobId } = await organisation.createJob();
  const employee = await organisation.createMember("employee", { name: "Rosa Delgado", jobIds: [jobId] });
  const supervisor = await organisation.createMember("supervisor", { jobIds: [jobId] });
  await publishSections(admin, jobId, [buildSection("Alarm", { photoIds: [await uploadPhoto(admin)] })]);
  const { page, setApiReachable } = await openApp({ actor: employee });
  await expect.poll(() => countStoredFiles(page, "pinned-files")).toBe(1);

  const pdf = await drawDataSheet();
  const attachments = [{ name: "Stripper SDS", fileId: await uploadFile(admin, pdf) }];
  await publishSections(admin, jobId, [
    buildSection("Chemicals", { attachments, photoIds: [await uploadPhoto(admin)] })
  ]);
  await expect.poll(() => countStoredFiles(page, "pinned-files")).toBe(2);
  await setApiReachable(false);
  await page.reload();

  await expect(getButton(page, /^Site instructions/)).toBeVisible();
  await getButton(page, "Clock In").click();
  await expect(getText(page, "Your shift")).toBeVisible();
  await getButton(page, /^Instructions changed/).click();
  await getButton(page, "Photo 1 of 1").click();
  await expect(page.getByRole("img", { name: "Photo 1 of 1" })).toHaveJSProperty("naturalWidth", 800);
  await getButton(page, "Close").click();
  await getButton(page, "Stripper SDS").click();
  await expect(page.getByRole("region", { name: "Document" })).toContainText("Rinse for 15 minutes");
  const [download] = await Promise.all([page.waitForEvent("download"), getButton(page, "Download").click()]);
  expect([download.suggestedFilename(), await readFile(await download.path())]).toEqual([
    "Stripper SDS.pdf",
    pdf
  ]);
  await getButton(page, "Back").click();
  await getButton(page, "I have read these").click();
  await expect(getText(page, "You acknowledged this version")).toBeVisible();
  await expect(getText(page, "Queued")).toBeVisible();

  const { page: supervisorPage } = await openApp({ actor: supervisor, path: `jobs/${jobId}` });
  await expect(getText(supervisorPage, "2 of 2 have not acknowledged")).toBeVisible();
  await setApiReachable(true);
  await page.goto("/app/");
  await getButton(supervisorPage, /1 of 2 has not acknowledged$/).click();
  await expect(getText(supervisorPage, /^Rosa DelgadoRead version 2 on /)).toBeVisible();

  await signOut(page);
  await expect.poll(() => countStoredFiles(page, "pinned-files")).toBe(0);
});
