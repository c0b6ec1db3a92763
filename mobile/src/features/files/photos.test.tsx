import { randomUUID } from "node:crypto";
import { HttpError } from "@crewpost/core/api/errors";
import { fileRoutes } from "@crewpost/core/files/routes";
import { requestRoutes } from "@crewpost/core/requests/routes";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { renderOnToday } from "../../../test/renderOnToday";
import PhotoField from "../../shared/files/PhotoField";
import PhotoStrip from "../../shared/files/PhotoStrip";
import { defineDraft, useDraft } from "../../shared/offline/useDraft";
import { useEnqueueWrite } from "../../shared/offline/useQueue";
import Button from "../../shared/ui/Button";
import { requestCreateWrite } from "../requests/api/requestWrites";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({ SaveFormat: { JPEG: "jpeg" }, ImageManipulator: {} }));

/** A picture's URI ends in its size, such as "3024x4032". The saved file holds the size and format as text. */
ImageManipulator.manipulate = (uri) => {
  let [width, height] = uri.split("/").at(-1).split("x").map(Number);
  const context = {
    release() {},
    resize(size) {
      ({ width, height } = size);
      return context;
    },
    renderAsync: async () => ({
      width,
      height,
      release() {},
      async saveAsync({ format }) {
        const file = new File(Paths.cache, randomUUID());
        file.write(`${width}x${height} ${format}`);
        return file;
      }
    })
  };
  return context;
};

const photosDraft = defineDraft("photos", 1);

function PhotoForm() {
  const { value: photos, saveDraft, deleteDraft } = useDraft(photosDraft, "form", []);
  const enqueueWrite = useEnqueueWrite();
  async function submitRequest() {
    const fields = {
      kind: "supplies",
      description: "Mop heads",
      neededBy: "2027-01-15",
      deviceTime: "2027-01-12T18:00:00.000Z"
    };
    const metadata = {
      jobName: "Adams Tower",
      timezone: "America/Chicago",
      member: { id: randomUUID(), name: "Ana Ruiz" }
    };
    await enqueueWrite(
      requestCreateWrite,
      { body: { id: randomUUID(), jobId: randomUUID(), ...fields, photos } },
      { metadata }
    );
    await deleteDraft();
  }
  return (
    <>
      <PhotoField label="Photos" recoveryKey="form" value={photos} onChange={saveDraft} />
      <Button label="Submit" onPress={submitRequest} />
    </>
  );
}

const storedFile = { id: randomUUID(), contentType: "image/jpeg", byteCount: 1 };
const renderForm = () =>
  renderOnToday(PhotoForm, { grants: ["requests.submit"], responses: [[fileRoutes.uploadFile, storedFile]] });
const buildResult = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });
const pressButton = async (text) => fireEventAsync.press(await screen.findByText(text));
const listBodies = (server, route) =>
  server.requests.filter((request) => request.route === route).map(({ body }) => body);
const decodeText = (body) => Buffer.from(body).toString();

async function choosePhotos(...uris) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(buildResult(...uris));
  await pressButton("Choose photos");
  await screen.findByText(/^\d+ of 10\./);
}

test("queued photos are compressed, count as one item, and arrive after a restart with the cache directory emptied", async () => {
  const { server, restartApp } = await renderForm();
  await choosePhotos("3024x4032", "800x600");
  server.isTimingOut = true;
  await pressButton("Submit");
  await screen.findByText("Can't reach Crewpost. 1 item is saved on this phone.");

  for (const entry of Paths.cache.list()) entry.delete();
  restartApp();
  server.isTimingOut = false;
  await waitFor(() => expect(listBodies(server, requestRoutes.createRequest)).toHaveLength(1));
  expect(listBodies(server, fileRoutes.uploadFile).map(decodeText)).toEqual([
    "1200x1600 jpeg",
    "800x600 jpeg"
  ]);
});

test("a refused photo is dropped on the Unsent screen, and its record is sent with the other one", async () => {
  const { server } = await renderForm();
  server.setResponse(fileRoutes.uploadFile, ({ body }) =>
    decodeText(body) === "1x1 jpeg" ? new HttpError(400, "invalid_image", "refused by the test") : storedFile
  );
  await choosePhotos("1x1", "800x600");
  await pressButton("Submit");
  await pressButton("Review");
  await screen.findByText("This picture is damaged or in a format that can't be read.");
  expect(listBodies(server, requestRoutes.createRequest)).toEqual([]);
  await pressButton("Send without this photo");
  await screen.findByText(/^Everything else is kept\./);
  await pressButton("Remove photo and send");
  await waitFor(() =>
    expect(listBodies(server, requestRoutes.createRequest)).toMatchObject([
      { description: "Mop heads", photos: [expect.any(String)] }
    ])
  );
});

test("the picker's full-size copy is deleted once the photo is compressed", async () => {
  await renderForm();
  const pickedFile = new File(Paths.cache, "3024x4032");
  pickedFile.write("full size");
  await choosePhotos(pickedFile.uri);
  expect(pickedFile.exists).toBe(false);
});

test.each(["camera", "storage"])("a denied %s permission offers the gallery", async (permission) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: permission !== "camera" });
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(buildResult("800x600"));
  await renderForm();
  await pressButton("Take photo");
  await screen.findByText("The camera is off for Crewpost");
  fireEvent.press(screen.getAllByText("Choose photos").at(-1));
  expect(await screen.findByLabelText("Photo 1 of 1")).toBeOnTheScreen();
});

test("a field takes 10 of 12 chosen photos, and has room again once one is removed", async () => {
  await renderForm();
  await choosePhotos(...Array(12).fill("800x600"));
  await screen.findByText("2 photos were not added.");
  expect(screen.queryByText("Take photo")).toBeNull();
  fireEvent.press(screen.getByLabelText("Photo 10 of 10"));
  fireEvent.press(screen.getByLabelText("Remove photo"));
  await pressButton("Remove");
  expect(await screen.findByText(/^9 of 10\./)).toBeOnTheScreen();
  expect(screen.getByText("Take photo")).toBeOnTheScreen();
});

test("removing a photo closes the viewer, so that iOS can present a dialog about the removal", async () => {
  const photoId = randomUUID();
  const onRemove = jest.fn();
  await renderOnToday(() => <PhotoStrip photoIds={[photoId]} onRemove={onRemove} />);
  fireEvent.press(await screen.findByLabelText("Photo 1 of 1"));
  fireEvent.press(screen.getByLabelText("Remove photo"));
  await pressButton("Remove");
  expect(screen.queryByLabelText("Remove photo")).toBeNull();
  await waitFor(() => expect(onRemove).toHaveBeenCalledWith(photoId));
});

test("a photo taken while the system killed the app joins the draft's photos after the restart", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  ImagePicker.launchCameraAsync.mockReset().mockReturnValueOnce(new Promise(() => {}));
  const { restartApp } = await renderForm();
  await choosePhotos("800x600");
  await waitFor(() => expect(screen.getByText("Take photo")).toBeEnabled());
  await pressButton("Take photo");
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());

  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(buildResult("3024x4032"));
  restartApp();
  expect(await screen.findByLabelText("Photo 2 of 2")).toBeOnTheScreen();
});

test("photos chosen in the gallery while the system killed the app reach their field, up to its limit", async () => {
  ImagePicker.launchImageLibraryAsync.mockReset().mockReturnValueOnce(new Promise(() => {}));
  const { restartApp } = await renderForm();
  await pressButton("Choose photos");
  await waitFor(() => expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalled());

  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(buildResult(...Array(11).fill("800x600")));
  restartApp();
  expect(await screen.findByLabelText("Photo 10 of 10")).toBeOnTheScreen();
});

test("a draft that cannot be stored says so until Retry stores it", async () => {
  const { restartApp } = await renderForm();
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error("storage quota exceeded"));
  await choosePhotos("800x600");
  await screen.findByText(/storage is full/);

  AsyncStorage.setItem.mockImplementation(setItem);
  await pressButton("Retry");
  await waitFor(() => expect(screen.queryAllByText(/storage is full/)).toHaveLength(0));
  restartApp();
  expect(await screen.findByLabelText("Photo 1 of 1")).toBeOnTheScreen();
});
