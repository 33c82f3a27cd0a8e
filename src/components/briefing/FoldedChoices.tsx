import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { describeChoices } from '@/services/briefing/headline';
import type { Trip } from '@/services/briefing/trip';
import { Button } from '../common/Button';
import { TripChoices } from '../navLog/TripChoices';

/** Folded to one line until it is tapped, so that the findings fit on the first screen. */
export function FoldedChoices({ trip }: { trip: Trip }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { altitudeFt } = useStore(useServices().navLog.choices);
  const label = describeChoices(trip, altitudeFt);
  return (
    <View style={styles.choices}>
      <Button
        look="tinted"
        icon={isOpen ? 'chevron-up' : 'options-outline'}
        label={label}
        spokenLabel={`${label}. ${isOpen ? 'Hide' : 'Change'} departure and altitude`}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <TripChoices />}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
