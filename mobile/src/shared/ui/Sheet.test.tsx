import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from "react-native";
import { renderOnToday } from "../../../test/renderOnToday";
import Sheet from "./Sheet";

async function renderSheet() {
  const onClose = jest.fn();
  await renderOnToday(() => <Sheet isTall title="Choose a job" onClose={onClose} />);
  await screen.findByText("Choose a job");
  return onClose;
}

test("a sheet's content ends above the keyboard", async () => {
  await renderSheet();
  const [container] = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).children;
  // The test's window is 640 points high, and a tall sheet takes 90% of it.
  await fireEventAsync(container, "layout", { persist() {}, nativeEvent: { layout: { y: 0, height: 576 } } });
  const eventName = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
  await act(async () =>
    DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 380, height: 260 } })
  );
  await waitFor(() => expect(StyleSheet.flatten(container.props.style).paddingBottom).toBeCloseTo(260));
});

test("the back button closes a sheet on Android only", async () => {
  const onClose = await renderSheet();
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});
