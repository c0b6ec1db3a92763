import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { renderOnToday } from "../../../test/renderOnToday";
import { createLazyComponent } from "./createLazyComponent";
import ErrorBoundary from "./ErrorBoundary";

const componentModule = { default: ({ name }) => <Text>Hours of {name}</Text> };

test("a lazy component shows its fallback only until the first import resolves", async () => {
  const Hours = createLazyComponent(
    async () => componentModule,
    () => <Text>Fallback</Text>
  );
  render(<Hours name="Ana" />);
  expect(screen.getByText("Fallback")).toBeOnTheScreen();
  await screen.findByText("Hours of Ana");
  screen.unmount();

  render(<Hours name="Luis" />);
  expect(screen.getByText("Hours of Luis")).toBeOnTheScreen();
});

test("Retry repeats a failed import", async () => {
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});
  const Hours = createLazyComponent(
    jest.fn().mockRejectedValueOnce(new Error("chunk request failed")).mockResolvedValue(componentModule)
  );
  await renderOnToday(() => (
    <ErrorBoundary>
      <Hours name="Ana" />
    </ErrorBoundary>
  ));
  fireEvent.press(await screen.findByText("Retry"));
  expect(await screen.findByText("Hours of Ana")).toBeOnTheScreen();
  logError.mockRestore();
});
