import { Fragment, type ReactNode } from 'react';
import { Path, Text as SvgText } from 'react-native-svg';
import { AIRSPACE_INKS, AIRSPACE_LOOKS } from '@/constants/airspace';
import { fontFamily } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { profileShapes, type ProfileScale } from '@/services/airspace/profileShapes';
import type { ShelfStretch } from '@/services/airspace/stack';

interface ProfileShelvesProps extends ProfileScale {
  stretches: ShelfStretch[];
}

/** The shelves along a path, from the side and to scale. It goes inside an `Svg`, under the ground. */
export function ProfileShelves({ stretches, ...scale }: ProfileShelvesProps): ReactNode {
  const inks = AIRSPACE_INKS[useTheme().isNight ? 'night' : 'day'];
  return profileShapes(stretches, scale).map(({ kind, area, edges, label }, index) => {
    const { ink, edge } = AIRSPACE_LOOKS[kind];
    return (
      <Fragment key={index}>
        <Path d={area} fill={inks[ink]} fillOpacity={0.11} />
        <Path
          d={edges}
          fill="none"
          stroke={inks[ink]}
          strokeWidth={edge === 'solid' ? 1.75 : 1.25}
          strokeLinecap={edge === 'dashed' ? 'butt' : 'round'}
          strokeDasharray={edge === 'dashed' ? '4 3' : undefined}
        />
        {label && (
          <SvgText
            x={label.x}
            y={label.y}
            fill={inks[ink]}
            fontSize={10}
            fontFamily={fontFamily.bold}
            textAnchor="middle"
          >
            {label.text}
          </SvgText>
        )}
      </Fragment>
    );
  });
}
