import { expect, test } from "vitest";
import { coordinateTextSchema } from "./coordinateText";
import { formatCoordinates } from "./formatCoordinates";

const parseText = (text) => formatCoordinates(coordinateTextSchema.parse(text));

test.each([
  "41.88, -87.63",
  "41.88,-87.63",
  "41.88\t-87.63",
  "(41.8800000, -87.6300000)",
  "\u202d+41.88, \u221287.63\u202c",
  "41,88, -87,63",
  "41,88; -87,63",
  "41,88 -87,63",
  "Latitude: 41.88, Longitude: -87.63",
  "41.88000° N, 87.63000° W",
  "41,88000° N, 87,63000° O",
  "41.88n 87.63w",
  "87.63 W, 41.88 N",
  "N 41.88 W 87.63",
  "41°52'48.0\"N 87°37'48.0\"W",
  "41° 52′ 48″ N, 87° 37′ 48″ W",
  "41º52’48” N  87º37’48” W",
  "N41° 52.800' W087° 37.800'",
  "41 52.8, -87 37.8",
  "https://www.google.com/maps/place/Tower/@41.9,-87.7,17z/data=!4m6!3m5!8m2!3d41.88!4d-87.63!16s%2Fg%2F11",
  "https://www.google.com/maps/@41.88,-87.63,17z?entry=ttu",
  "https://www.google.com/maps/search/41.88,+-87.63?entry=tts",
  "https://www.google.com/maps/search/?api=1&query=41.88%2C-87.63",
  "Dropped Pin https://maps.apple.com/?address=Pe%C3%B1a%20Plaza&ll=41.88,-87.63&q=Dropped%20Pin",
  "https://maps.apple.com/place?coordinate=41.88,-87.63&name=100%",
  "https://www.openstreetmap.org/?mlat=41.88&mlon=-87.63#map=17/41.9/-87.7",
  "https://www.openstreetmap.org/#map=17/41.88/-87.63",
  "https://www.bing.com/maps?cp=41.88%7E-87.63&lvl=16",
  "geo:41.88,-87.63;u=35",
  "geo:0,0?q=41.88,-87.63(Tower)"
])("reads %s as 41.88, -87.63", (text) => {
  expect(parseText(text)).toBe("41.88, -87.63");
});

test.each([
  ["33°51'36\"S 151°12'36\"E", "-33.86, 151.21"],
  ["51°30', -0°7'12\"", "51.5, -0.12"],
  ["48.85,2.35", "48.85, 2.35"],
  ["48,85,2,35", "48.85, 2.35"]
])("reads %s as %s", (text, expectedText) => {
  expect(parseText(text)).toBe(expectedText);
});

test.each([
  ["41.88", "invalid_coordinates"],
  ["41,88", "invalid_coordinates"],
  ["41.88, -87.63, 12", "invalid_coordinates"],
  ["41.88 N, -87.63 W", "invalid_coordinates"],
  ["41°72'N 87°37'W", "invalid_coordinates"],
  ["100 W Adams St, Chicago", "invalid_coordinates"],
  ["-122.42, 37.77", "coordinates_out_of_range"],
  ["https://maps.app.goo.gl/AbC123", "link_without_coordinates"],
  ["https://www.google.com/maps/dir/Cicero/Evanston/@41.9,-87.7,11z", "link_without_coordinates"],
  ["geo:0,0?q=100+W+Adams+St", "link_without_coordinates"]
])("refuses %s with %s", (text, expectedCode) => {
  expect(coordinateTextSchema.safeParse(text).error?.issues[0].message).toBe(expectedCode);
});
