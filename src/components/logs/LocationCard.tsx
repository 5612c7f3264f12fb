import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '../../config/theme';
import { formatAccuracy, formatCoordinates, isLowAccuracy } from '../../services/logs/logLocation';
import type { LocationFix } from '../../services/logs/logSchema';
import { useNativeComponents } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { Row, SplitRow } from '../ui/layout';
import { Text } from '../ui/Text';

interface LocationCardProps {
  locationFix: LocationFix;
  /** Shown after the coordinates. */
  control?: ReactNode;
}

export const LocationCard = memo(function LocationCard({
  locationFix,
  control,
}: LocationCardProps): ReactNode {
  const { LocationMap } = useNativeComponents();
  const accuracy = formatAccuracy(locationFix, useFormatOptions());
  const { lat, lon, accuracyM } = locationFix;
  return (
    <ListCard>
      {LocationMap && (
        <View aria-hidden style={styles.map}>
          <LocationMap lat={lat} lon={lon} accuracyM={accuracyM} />
        </View>
      )}
      <Row gap="xs" style={[styles.caption, !control && styles.captionWithoutControl]}>
        <SplitRow isFlexible style={styles.coordinates}>
          <Text selectable>{formatCoordinates(locationFix)}</Text>
          {isLowAccuracy(locationFix) ? (
            <Badge tone="warning" label={`Low accuracy · ${accuracy}`} />
          ) : (
            <Badge label={accuracy} />
          )}
        </SplitRow>
        {control}
      </Row>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  map: { height: 120 },
  caption: { minHeight: MIN_TOUCH_TARGET, paddingLeft: SPACING.lg },
  captionWithoutControl: { paddingRight: SPACING.lg },
  coordinates: { paddingVertical: SPACING.sm },
});
