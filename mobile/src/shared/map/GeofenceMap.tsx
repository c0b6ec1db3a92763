import { jobRoutes } from "@crewpost/core/jobs/routes";
import { calculateDistanceMeters, type Geofence } from "@crewpost/core/location/geofence";
import { type ReactNode, useDeferredValue, useState } from "react";
import { View } from "react-native";
import { useApiQuery } from "../api/useApiQuery";
import { formatDistance } from "../i18n/format";
import { useTranslate } from "../i18n/translation";
import { cardShadow } from "../theme/theme";
import { createLazyComponent } from "../ui/createLazyComponent";
import ErrorBoundary from "../ui/ErrorBoundary";
import IconButton from "../ui/IconButton";
import MapAttribution from "./MapAttribution";
import MapBackdrop from "./MapBackdrop";
import MapPlaceholder from "./MapPlaceholder";
import { buildMarkers, fitRegion, mapHeight, type MapPosition } from "./mapScene";

export type { MapPosition };

const MapCanvas = createLazyComponent(() => import("./MapCanvas"), MapPlaceholder);

/** Factors by which the visible region exceeds its content, from zoomed in to zoomed out. */
const zoomScales = [0.5, 1.35, 4, 12, 40];
const defaultZoomIndex = 1;

interface GeofenceMapProps {
  geofence: Geofence;
  positions?: readonly MapPosition[];
  /** A position farther than this from the pin is left outside the view, so that the site stays legible. */
  maxFitDistanceMeters?: number;
}

/** A job's pin and geofence, with positions and their accuracy. It takes no gestures, so the page scrolls over it. */
export default function GeofenceMap({
  geofence: { lat, lng, geofenceMeters },
  positions = [],
  maxFitDistanceMeters = Infinity
}: GeofenceMapProps): ReactNode {
  const t = useTranslate();
  const [zoomIndex, setZoomIndex] = useState(defaultZoomIndex);
  // Creating the map is slow, so the rest of the screen is painted first.
  const isScreenPainted = useDeferredValue(true, false);
  const tileUrlTemplate = useApiQuery(jobRoutes.getMapSettings, {}).data?.tileUrlTemplate ?? null;
  const geofence = { lat, lng, geofenceMeters };
  const markers = buildMarkers(geofence, positions);
  const region = fitRegion(
    [
      { lat, lng, radiusMeters: geofenceMeters },
      ...markers.filter(
        (marker) => calculateDistanceMeters(geofence, marker) + marker.radiusMeters <= maxFitDistanceMeters
      )
    ],
    zoomScales[zoomIndex] ?? 1
  );

  return (
    <View>
      <View className="overflow-hidden rounded-control bg-page" style={{ height: mapHeight }}>
        <View
          accessible
          role="img"
          aria-label={t("map.description", { radius: formatDistance(geofenceMeters) })}
          className="pointer-events-none flex-1"
        >
          <MapBackdrop />
          <ErrorBoundary renderFrame={() => <MapPlaceholder />}>
            {isScreenPainted ? (
              <MapCanvas
                region={region}
                geofence={geofence}
                markers={markers}
                tileUrlTemplate={tileUrlTemplate}
              />
            ) : (
              <MapPlaceholder />
            )}
          </ErrorBoundary>
        </View>
        <View className="absolute right-2 top-2 rounded-tile border border-border bg-page" style={cardShadow}>
          <IconButton
            icon="add"
            tone="neutral"
            label={t("map.zoomIn")}
            isDisabled={zoomIndex === 0}
            onPress={() => setZoomIndex(zoomIndex - 1)}
          />
          <IconButton
            icon="remove"
            tone="neutral"
            label={t("map.zoomOut")}
            isDisabled={zoomIndex === zoomScales.length - 1}
            onPress={() => setZoomIndex(zoomIndex + 1)}
          />
        </View>
      </View>
      {tileUrlTemplate !== null && <MapAttribution />}
    </View>
  );
}
