import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ink } from '@/constants/chartInks';
import { useServices } from '@/hooks/useServices';
import type { Advisory } from '@/models/advisories';
import { advisoryName, inkOf } from '@/utils/weather/advisoryWording';
import { AgeLine } from '../AgeLine';

/** The color of its outline on the map. */
export function AdvisorySwatch({ advisory }: { advisory: Advisory }): ReactNode {
  return <View style={[styles.swatch, { backgroundColor: inkOf(advisory) }]} />;
}

export function AdvisoryAge({ advisory }: { advisory: Advisory }): ReactNode {
  const at = useStore(
    useServices().weather.advisoryStore,
    ({ confirmedAt }) => confirmedAt[advisory.id],
  );
  return (
    <AgeLine event={`${advisoryName(advisory)} · Confirmed`} at={at} source={advisory.source} />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 4, borderWidth: 1, borderColor: ink.casing },
});
