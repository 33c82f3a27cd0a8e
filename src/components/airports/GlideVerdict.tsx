import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { PATTERN_HEIGHT_FT } from '@/services/glide/bestField';
import type { LandingOption } from '@/services/glide/landingOption';
import { formatFeet } from '@/utils/format';
import { Text } from '../common/Text';

function wordsOf({ verdict, aboveFieldFt }: LandingOption): [string, ColorName] {
  const arrival = `Arrive ${formatFeet(aboveFieldFt)} above`;
  if (verdict === 'outOfReach') return ['Out of glide reach', 'secondary'];
  if (verdict === 'ridge') return ['A ridge is in the way', 'danger'];
  if (aboveFieldFt === null) return ['Glide unknown', 'secondary'];
  if (verdict === 'unchecked') return [`${arrival}, terrain not checked`, 'caution'];
  return aboveFieldFt < PATTERN_HEIGHT_FT
    ? [`Arrive only ${formatFeet(aboveFieldFt)} above`, 'caution']
    : [arrival, 'good'];
}

export function GlideVerdict({ option }: { option: LandingOption }): ReactNode {
  if (option.verdict === null) return null;
  const [words, color] = wordsOf(option);
  return (
    <Text variant="detail" weight="semibold" color={color} numeric>
      {words}
    </Text>
  );
}
