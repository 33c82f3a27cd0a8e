import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { routeName } from '@/services/route/routePoints';
import { describeLength } from '@/services/route/routeWords';
import type { RouteReading } from '@/services/routeReader/routeReader';
import type { RouteWord } from '@/services/routeReader/words';
import { formatCount } from '@/utils/format';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { TONES, type Tone } from '../common/tones';
import { PreferredRoutes } from './PreferredRoutes';
import { useRouteActions } from './useRouteActions';

const MOST_REMARKS = 8;

const REMARK_ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle',
  caution: 'warning',
};

const toneOf = ({ problem, isCaution }: RouteWord): Tone | null =>
  problem ? 'danger' : isCaution ? 'caution' : null;

function Remark({
  word,
  onReplace,
}: {
  word: RouteWord;
  onReplace: (text: string) => void;
}): ReactNode {
  const { text, problem, note, replacement } = word;
  const tone = toneOf(word) ?? 'neutral';
  const { ink } = TONES[tone];
  return (
    <View style={styles.row}>
      <Icon name={REMARK_ICONS[tone] ?? 'information-circle-outline'} size={18} color={ink} />
      <Text variant="detail" color={ink} style={styles.fill}>
        <Text variant="detail" weight="semibold" color={ink}>
          {text}:{' '}
        </Text>
        {problem ?? note}
      </Text>
      {replacement && (
        <Button look="tinted" label={`Use ${replacement}`} onPress={() => onReplace(replacement)} />
      )}
    </View>
  );
}

interface RouteDraftProps {
  text: string;
  reading: RouteReading;
  onChangeText: (text: string) => void;
}

/** What a typed route has been read as, word by word. It can be flown once every word is understood. */
export function RouteDraft({
  text,
  reading: { words, route, problem },
  onChangeText,
}: RouteDraftProps): ReactNode {
  const { savedRoutes } = useServices();
  const { fly } = useRouteActions();
  const unit = useSetting('distanceUnit');
  const faulty = words.filter((word) => word.problem);
  const cautionsFirst = words
    .filter(({ note }) => note)
    .sort((a, b) => Number(!a.isCaution) - Number(!b.isCaution));
  const remarked = faulty.length > 0 ? faulty.slice(0, MOST_REMARKS) : cautionsFirst;
  const toFix = faulty.length > 0 ? `${formatCount(faulty.length, 'word')} to put right` : problem;

  useEffect(() => savedRoutes.keepUnfinished(text), [savedRoutes, text]);

  function flyIt(): void {
    savedRoutes.keepUnfinished(null);
    if (route) fly(route);
  }

  return (
    <>
      <Card role="group" aria-label="Typed route">
        <View style={styles.row}>
          <View style={styles.fill}>
            <Text variant="subheading" weight="bold" role="heading">
              {route ? routeName(route) : 'Route'}
            </Text>
            <Text variant="detail" color="secondary" numeric aria-live="polite">
              {route ? describeLength(route, unit) : toFix}
            </Text>
          </View>
          <Button
            large
            icon="navigate"
            label="Fly"
            spokenLabel="Fly this route"
            disabled={!route}
            onPress={flyIt}
          />
        </View>
        <View style={styles.words}>
          {words.map((word) => (
            <Badge
              key={word.start}
              label={word.text}
              filled={toneOf(word) !== null}
              tone={toneOf(word) ?? (word.role === 'point' ? 'accent' : 'neutral')}
            />
          ))}
        </View>
        {remarked.map((word) => (
          <Remark
            key={word.start}
            word={word}
            onReplace={(other) =>
              onChangeText(text.slice(0, word.start) + other + text.slice(word.end))
            }
          />
        ))}
      </Card>
      {route && (
        <PreferredRoutes route={route} isFolded={words.length > 2} onChoose={onChangeText} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  fill: { flex: 1 },
});
