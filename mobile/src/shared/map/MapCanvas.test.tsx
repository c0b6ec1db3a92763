import { fireEvent, render, screen } from "@testing-library/react-native";
import MapView, { Circle, Marker, UrlTile } from "react-native-maps";
import MapCanvas from "./MapCanvas.ios";
import { buildMarkers, fitRegion } from "./mapScene";

const geofence = { lat: 60, lng: 10, geofenceMeters: 150 };
const pinCoordinate = { latitude: 60, longitude: 10 };
const punchCoordinate = { latitude: 60.004, longitude: 10 };
const region = fitRegion([{ ...geofence, radiusMeters: 556 }], 1);

const listProps = (component) => screen.UNSAFE_queryAllByType(component).map(({ props }) => props);

function renderMap(tileUrlTemplate) {
  const markers = buildMarkers(geofence, [{ lat: 60.004, lng: 10, accuracyM: 25, label: "Clock-in" }]);
  render(
    <MapCanvas region={region} geofence={geofence} markers={markers} tileUrlTemplate={tileUrlTemplate} />
  );
  fireEvent(screen.root, "mapReady");
}

test("the iOS map replaces Apple's content with the tiles, and draws the pin, the geofence and a position", () => {
  renderMap("http://localhost/{z}/{x}/{y}");
  expect(listProps(UrlTile)).toMatchObject([
    { urlTemplate: "http://localhost/{z}/{x}/{y}", tileSize: 512, shouldReplaceMapContent: true }
  ]);
  expect(listProps(Circle)).toMatchObject([
    { center: pinCoordinate, radius: 150 },
    { center: punchCoordinate, radius: 25 }
  ]);
  expect(listProps(Marker)).toMatchObject([{ coordinate: pinCoordinate }, { coordinate: punchCoordinate }]);
  expect(screen.getByText("Clock-in")).toBeOnTheScreen();
  // At 60° north, 1,112 m is 0.01° of latitude and 0.02° of longitude.
  expect(listProps(MapView)[0].region).toEqual({
    ...pinCoordinate,
    latitudeDelta: expect.closeTo(0.01, 5),
    longitudeDelta: expect.closeTo(0.02, 5)
  });
});

test("the iOS map draws the pin and the geofence without a tile source", () => {
  renderMap(null);
  expect(listProps(UrlTile)).toEqual([]);
  expect(listProps(Circle)[0]).toMatchObject({ center: pinCoordinate, radius: 150 });
  expect(listProps(Marker)[0]).toMatchObject({ coordinate: pinCoordinate });
});
