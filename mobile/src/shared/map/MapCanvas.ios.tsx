import type { Coordinates } from "@crewpost/core/location/geofence";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import MapView, { Circle, type LatLng, Marker, UrlTile } from "react-native-maps";
import { colors } from "../theme/theme";
import Text from "../ui/Text";
import { mapHeight, type MapScene } from "./mapScene";

/** Appended to a hex colour: 14% opacity. */
const fillAlpha = "24";

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export default function MapCanvas({ region, geofence, markers, tileUrlTemplate }: MapScene): ReactNode {
  return (
    <MapView region={region} userInterfaceStyle="light" style={{ height: mapHeight }}>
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
      {markers.map(({ radiusMeters, label, color, ...position }, index) => (
        <Fragment key={index}>
          <Circle
            center={convertToLatLng(position)}
            radius={radiusMeters}
            strokeColor={color + fillAlpha}
            fillColor={color + fillAlpha}
          />
          <Marker coordinate={convertToLatLng(position)}>
            {/* The top padding balances the label, so that the dot is at the marker's centre. */}
            <View className="items-center gap-1 pt-6">
              <View
                className="h-4 w-4 rounded-full border-2 border-card"
                style={{ backgroundColor: color }}
              />
              <View className="h-5 justify-center rounded-full bg-card px-2">
                <Text variant="badge" allowFontScaling={false} style={{ color }}>
                  {label}
                </Text>
              </View>
            </View>
          </Marker>
        </Fragment>
      ))}
    </MapView>
  );
}
