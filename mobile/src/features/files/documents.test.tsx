import { randomUUID } from "node:crypto";
import { fileRoutes } from "@crewpost/core/files/routes";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Keyboard, Platform } from "react-native";
import { WebView } from "react-native-webview";
import { renderOnToday } from "../../../test/renderOnToday";
import PdfPages from "../../shared/files/pdf/PdfPages";
import PdfScreen from "../../shared/files/PdfScreen";
import SignatureScreen from "../../shared/signatures/SignatureScreen";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
// The browser tests cover this DOM component, which runs only inside a WebView.
jest.mock("../../shared/files/pdf/PdfPages", () => ({ __esModule: true, default: () => null }));

async function renderPdf() {
  const input = { params: { id: randomUUID() } };
  const app = await renderOnToday(
    () => <PdfScreen title="W-2" fileName="W-2 2026/27.pdf" route={fileRoutes.getFile} input={input} />,
    {
      responses: [[fileRoutes.getFile, { contentType: "application/pdf", content: Buffer.from("%PDF-1.7") }]]
    }
  );
  await screen.findByText("Share");
  return app;
}

if (Platform.OS === "ios") {
  test("iOS shows a PDF from a local file, which is deleted when the screen closes", async () => {
    await renderPdf();
    const file = new File(screen.UNSAFE_getByType(WebView).props.source.uri);
    expect(await file.text()).toBe("%PDF-1.7");
    screen.unmount();
    expect(file.exists).toBe(false);
  });
} else {
  test("Android hands a PDF to pdf.js, and offers another app if that cannot read it", async () => {
    await renderPdf();
    const { props } = await waitFor(() => screen.UNSAFE_getByType(PdfPages));
    expect(props.base64).toBe("JVBERi0xLjc=");
    await act(props.onError);
    expect(screen.getByText("This PDF can't be shown here")).toBeOnTheScreen();
  });
}

test("sign-out deletes a shared PDF and downloaded files, but no unsent file", async () => {
  const { services } = await renderPdf();
  fireEvent.press(screen.getByText("Share"));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/2026_27\.pdf$/), {
      mimeType: "application/pdf"
    })
  );
  const sharedFile = new File(shareAsync.mock.calls[0][0]);
  expect(await sharedFile.text()).toBe("%PDF-1.7");
  const { unsent, pinned, recent } = services.fileStores;
  const stores = [unsent, pinned, recent];
  for (const store of stores)
    await store.writeFile("photo", { contentType: "image/jpeg", content: new Uint8Array(1) });

  await act(() => services.session.endSession(null));
  expect(sharedFile.exists).toBe(false);
  expect(await Promise.all(stores.map((store) => store.listKeys()))).toEqual([["photo"], [], []]);
});

test("the signature pad refuses a blank signature, then stores the drawn one with the signer's name", async () => {
  const onSign = jest.fn();
  const { services } = await renderOnToday(() => (
    <SignatureScreen title="Sign-off" statement="I agree." asksForName signedContent={{}} onSign={onSign} />
  ));
  fireEvent.changeText(await screen.findByLabelText("Signer's name"), "Dana Whitfield");
  fireEvent.press(screen.getByText("Sign"));
  await screen.findByText("The signature is blank.");
  expect(onSign).not.toHaveBeenCalled();

  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();
  for (const data of ["BEGIN", "data:image/png;base64,AQID"])
    fireEvent(screen.UNSAFE_getByType(WebView), "message", { nativeEvent: { data } });
  expect(dismissKeyboard).toHaveBeenCalled();
  fireEvent.press(screen.getByText("Sign"));
  await waitFor(() => expect(onSign).toHaveBeenCalled());
  const [{ fileId, signerName, contentHash }] = onSign.mock.calls[0];
  expect([signerName, contentHash]).toEqual([
    "Dana Whitfield",
    "44136fa355b3678a1146ad16f7e8649e94fb4fc21fe77e8310c060f61caaff8a"
  ]);
  expect([...(await services.fileStores.unsent.readFile(fileId)).content]).toEqual([1, 2, 3]);
});
