import type { Coordinates } from "@crewpost/core/location/geofence";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import MapView, { Circle, type LatLng, Marker, UrlTile } from "react-native-maps";
import { colors } from "../theme/theme";
import Text from "../ui/Text";
import { labelHeight, mapHeight, type MapScene, mapSidePadding } from "./mapScene";

/** Appended to a hex colour: 14% opacity. */
const fillAlpha = "24";

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export default function MapCanvas({ region, geofence, markers, tileUrlTemplate }: MapScene): ReactNode {
  return (
    <MapView
      region={region}
      mapPadding={{ top: 0, bottom: 0, left: mapSidePadding, right: mapSidePadding }}
      userInterfaceStyle="light"
      style={{ height: mapHeight }}
    >
      {tileUrlTemplate !== null && (
        <UrlTile urlTemplate={tileUrlTemplate} tileSize={512} shouldReplaceMapContent />
      )}
      <Circle
        center={convertToLatLng(geofence)}
        radius={geofence.geofenceMeters}
        strokeColor={colors.accent}
        strokeWidth={2}
        fillColor={colors.accent + fillAlpha}
      />
      <Marker coordinate={convertToLatLng(geofence)} pinColor={colors.accent} />
      {markers.map(({ radiusMeters, label, color, labelInsets, ...position }, index) => (
        <Fragment key={index}>
          <Circle
            center={convertToLatLng(position)}
            radius={radiusMeters}
            strokeColor={color + fillAlpha}
            fillColor={color + fillAlpha}
          />
          <Marker coordinate={convertToLatLng(position)} zIndex={1}>
            {/* The marker is centred on its coordinate, and the label takes one half of it. */}
            <View className="h-24 w-60 items-center justify-center">
              <View
                className="h-4 w-4 rounded-full border-2 border-card"
                style={{ backgroundColor: color }}
              />
              <View className={`absolute top-1/2 w-1/2 ${labelInsets.left ? "right-0" : "left-0"}`}>
                <View
                  className="absolute justify-center rounded-full bg-card px-2"
                  style={{ ...labelInsets, height: labelHeight }}
                >
                  <Text variant="badge" allowFontScaling={false} numberOfLines={1} style={{ color }}>
                    {label}
                  </Text>
                </View>
              </View>
            </View>
          </Marker>
        </Fragment>
      ))}
    </MapView>
  );
}
