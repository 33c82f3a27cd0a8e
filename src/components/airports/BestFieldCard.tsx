import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import type { LandingOptions } from '@/services/glide/landingWatch';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { GlideVerdict } from './GlideVerdict';
import { useDirectTo } from './useDirectTo';

interface BestFieldCardProps extends Pick<LandingOptions, 'choice' | 'status'> {
  isFiltered: boolean;
}

/** The engine-out answer, in one large button. */
export function BestFieldCard({ choice, status, isFiltered }: BestFieldCardProps): ReactNode {
  const glideKt = useStore(useServices().aircraft.store, (aircraft) => aircraft.glideKt);
  const { openPage } = useNavigator();
  const directTo = useDirectTo();
  if (!choice || status === 'notFlying') return null;

  const { airport, verdict, aboveFieldFt, runwayWords, closureWords } = choice;
  const isInReach = aboveFieldFt !== null;
  const isHopeless = verdict !== null && !isInReach;
  const none = isFiltered ? 'No filtered field in glide reach' : 'No field in glide reach';
  const basis = {
    forecastWind: `Glide at ${glideKt} kt. Allows for the turn and the forecast wind.`,
    stillAir: `Glide at ${glideKt} kt. Wind unknown: heights are for still air.`,
    noAltitude: 'With no GPS altitude, the glide is unknown.',
  };
  return (
    <Card role="group" aria-label="Engine out" style={styles.card}>
      <View>
        <Text variant="caption" weight="semibold" color={isHopeless ? 'danger' : 'secondary'}>
          {isInReach
            ? 'Best field, engine out'
            : isHopeless
              ? `${none}. Nearest:`
              : 'Nearest field'}
        </Text>
        <Text weight="semibold">{`${airport.name}, ${runwayWords.toLowerCase()}`}</Text>
        <GlideVerdict option={choice} />
        {closureWords !== '' && (
          <Text variant="caption" weight="semibold" color="danger">
            {closureWords}
          </Text>
        )}
      </View>
      <Button
        large
        icon="navigate"
        look={isHopeless ? 'tinted' : 'filled'}
        label={`Direct to ${airport.ident}`}
        spokenLabel={`Direct to the ${isInReach ? 'best' : 'nearest'} field, ${airport.ident}`}
        onPress={() => directTo(airport)}
      />
      {status === 'noFigures' && (
        <Button look="plain" label="Add glide figures" onPress={() => openPage('Aircraft')} />
      )}
      {status !== 'noFigures' && status !== 'loading' && (
        <Text variant="caption" color={status === 'forecastWind' ? 'secondary' : 'caution'}>
          {basis[status]}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, paddingVertical: space.md } });
