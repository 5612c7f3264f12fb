import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import type { UnitSystem } from '../../utils/FormatOptions';
import { joinParts } from '../../utils/text';
import { formatDate } from '../../utils/timestamps';
import { useServices } from '../app/contexts';
import { UnreadableRecordsBanner } from '../app/UnreadableRecordsBanner';
import { useWrite } from '../app/useWrite';
import { useStackNavigation } from '../navigation/routes';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { ListRow, RadioRow } from '../ui/ListRow';
import { screenStyles, TabScreen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { CatalogSection } from './CatalogSection';
import { PermissionsSection } from './PermissionsSection';

export function SettingsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { settings, profile, entitlement } = useServices();
  const runWrite = useWrite();
  const { unitSystem, lastBackupAt } = useStore(settings.state);
  const { applicatorName, licenseNumber } = useStore(profile.state);
  const { weatherUnlocked, isPurchasePending } = useStore(entitlement.state);
  const lockedLabel = isPurchasePending ? 'Pending' : 'Locked';

  function selectUnitSystem(selectedSystem: UnitSystem): void {
    void runWrite(() =>
      settings.updateValue((current) => ({ ...current, unitSystem: selectedSystem })),
    );
  }

  return (
    <TabScreen title="Settings" banner={<UnreadableRecordsBanner />}>
      <ScrollView contentContainerStyle={screenStyles.content}>
        <Section title="Units">
          <ListCard>
            <RadioRow
              title="US"
              subtitle="Acres, gallons, mph, °F"
              isChecked={unitSystem === 'us'}
              onPress={() => selectUnitSystem('us')}
            />
            <RadioRow
              title="Metric"
              subtitle="Hectares, liters, km/h, °C"
              isChecked={unitSystem === 'metric'}
              onPress={() => selectUnitSystem('metric')}
            />
          </ListCard>
        </Section>
        <Section title="Records">
          <ListCard>
            <ListRow
              icon="card-account-details-outline"
              title="Applicator profile"
              subtitle={joinParts([applicatorName, licenseNumber]) || 'Name, license and equipment'}
              onPress={() => navigation.navigate('Profile')}
            />
            <ListRow
              icon="cloud-upload-outline"
              title="Backup and restore"
              subtitle={lastBackupAt ? `Last backup ${formatDate(lastBackupAt)}` : 'No backup yet'}
              onPress={() => navigation.navigate('Backup')}
            />
            <ListRow
              icon="trash-can-outline"
              title="Recently deleted"
              onPress={() => navigation.navigate('DeletedLogs')}
            />
          </ListCard>
        </Section>
        <Section title="Weather">
          <ListCard>
            <ListRow
              icon="weather-windy"
              title="Weather capture"
              subtitle={weatherUnlocked ? undefined : 'Buy once, or restore a purchase'}
              accessory={
                weatherUnlocked ? (
                  <Badge tone="primary" label="Unlocked" />
                ) : (
                  <Badge label={lockedLabel} />
                )
              }
              onPress={() => navigation.navigate('Purchase')}
            />
          </ListCard>
        </Section>
        <PermissionsSection />
        <CatalogSection />
        <Section title="About">
          <ListCard>
            <ListRow
              icon="shield-lock-outline"
              title="What leaves this phone"
              onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
              icon="book-open-variant"
              title="Data credits"
              onPress={() => navigation.navigate('Credits')}
            />
          </ListCard>
        </Section>
      </ScrollView>
    </TabScreen>
  );
}
