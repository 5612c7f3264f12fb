import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  PROVIDER_DEFAULT,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import { useTheme } from '../ui/useTheme';
import { hasGoogleMapsKey } from './hasGoogleMapsKey';
import type { LocationMapProps } from './NativeComponents';

const METERS_PER_DEGREE_LATITUDE = 111_320;
const MIN_SPAN_M = 500;
const SPAN_TO_ACCURACY_RATIO = 3;

function calculateRegion({ lat, lon, accuracyM }: LocationMapProps): Region {
  const spanM = Math.max(MIN_SPAN_M, (accuracyM ?? 0) * SPAN_TO_ACCURACY_RATIO);
  const spanDeg = spanM / METERS_PER_DEGREE_LATITUDE;
  // The map is wider than it is high, so `latitudeDelta` determines the zoom.
  return { latitude: lat, longitude: lon, latitudeDelta: spanDeg, longitudeDelta: spanDeg };
}

/** A non-interactive map. It shows satellite imagery, since a road map of farmland is blank. */
export function NativeMap({ lat, lon, accuracyM }: LocationMapProps): ReactNode {
  const { colors } = useTheme();
  const coordinate = { latitude: lat, longitude: lon };

  return (
    <View style={styles.container} aria-hidden>
      <MapView
        // `initialRegion` is read once, so a new fix remounts the map.
        key={`${lat},${lon},${accuracyM}`}
        initialRegion={calculateRegion({ lat, lon, accuracyM })}
        provider={hasGoogleMapsKey() ? PROVIDER_GOOGLE : PROVIDER_DEFAULT}
        mapType="hybrid"
        liteMode
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        {accuracyM !== null && (
          <Circle
            center={coordinate}
            radius={accuracyM}
            strokeColor={colors.accent}
            fillColor={`${colors.accent}33`}
          />
        )}
        <Marker coordinate={coordinate} pinColor={colors.primary} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
