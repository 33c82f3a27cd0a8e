import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { FEET_PER_NM } from '@/constants/units';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { formatDistance } from '@/utils/format';
import { ListGroup } from '../common/ListGroup';
import { Page } from '../common/Page';
import { SettingSwitch } from '../settings/SettingSwitch';
import { FigureField, IdentityField, NameField } from './AircraftFields';
import { TypicalFigures } from './TypicalFigures';

export function AircraftPage(): ReactNode {
  const { glideRatio, identity } = useStore(useServices().aircraft.store);
  const unit = useSetting('distanceUnit');
  const glideNote = glideRatio
    ? `That is ${formatDistance((1000 * glideRatio) / FEET_PER_NM, unit)} for each 1,000 ft, in still air.`
    : 'With both, Nearest says which fields you can reach if the engine stops.';
  const identityNote = identity
    ? `${identity.callsign ?? identity.address} is not shown as traffic while it flies with you.`
    : 'Only for a receiver that shows your own airplane as traffic. You can also tap that target and choose This is me.';
  return (
    <Page title="Aircraft">
      <ListGroup footer="Changes are saved as you type. A figure left empty is never assumed.">
        <View style={styles.whole}>
          <NameField />
        </View>
        <TypicalFigures />
      </ListGroup>
      <ListGroup title="Cruise">
        <View style={[styles.whole, styles.pair]}>
          <FigureField name="cruiseKt" />
          <FigureField name="fuelGalPerHour" />
        </View>
      </ListGroup>
      <ListGroup title="Engine out" footer={glideNote}>
        <View style={[styles.whole, styles.pair]}>
          <FigureField name="glideRatio" />
          <FigureField name="glideKt" />
        </View>
        <SettingSwitch name="showGlideRing" />
      </ListGroup>
      <ListGroup title="Own ADS-B" footer={identityNote}>
        <View style={styles.whole}>
          <IdentityField />
        </View>
      </ListGroup>
    </Page>
  );
}

const styles = StyleSheet.create({
  whole: { paddingHorizontal: space.lg, paddingVertical: space.md },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
