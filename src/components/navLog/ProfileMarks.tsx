import { Fragment, type ReactNode } from 'react';
import { Path, Rect, Text as SvgText } from 'react-native-svg';
import { fontFamily } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import type { ProfileScale } from '@/services/airspace/profileShapes';
import type { ObstacleBeside, TfrStretch } from '@/services/navLog/besidePath';
import { clamp } from '@/utils/clamp';

const LEAST_WIDTH = 3;
const LETTERED_FROM = 26;

interface ProfileMarksProps {
  scale: ProfileScale;
  obstacles: ObstacleBeside[];
  tfrs: TfrStretch[];
}

/** TFRs and obstacles from the side. It goes inside an `Svg`, under the ground. */
export function ProfileMarks({ scale, obstacles, tfrs }: ProfileMarksProps): ReactNode {
  const { colors } = useTheme();
  const { width, height, lengthNm, columnsFt } = scale;
  const shareOf = (nm: number): number => clamp(nm / (lengthNm || 1), 0, 1);
  const yOf = (feet: number): number => clamp(scale.yOf(feet), -2, height + 2);

  /** An AGL limit is drawn at its most cautious, and an unknown limit as unbounded. */
  function spanOf({ floor, ceiling, fromNm, toNm }: TfrStretch): number[] {
    const [first, last] = [fromNm, toNm].map((nm) =>
      Math.min(columnsFt.length - 1, Math.floor(shareOf(nm) * columnsFt.length)),
    );
    const under = columnsFt.slice(first, last + 1);
    const highest =
      ceiling?.reference === 'AGL' ? Math.max(...under.map((feet) => feet ?? Infinity)) : 0;
    const lowest = floor?.reference === 'AGL' ? Math.min(...under.map((feet) => feet ?? 0)) : 0;
    return [(ceiling?.feet || Infinity) + highest, (floor?.feet || -Infinity) + lowest].map(yOf);
  }

  const masts = obstacles.map(({ alongNm, mslFt }) => {
    const [x, y] = [shareOf(alongNm) * width, yOf(mslFt)];
    return `M${x} ${height}V${y}m-2.5 6L${x} ${y}l2.5 6`;
  });

  return (
    <>
      {tfrs.map((tfr, index) => {
        const [top, bottom] = spanOf(tfr);
        const left = shareOf(tfr.fromNm) * width;
        const across = Math.max(LEAST_WIDTH, shareOf(tfr.toNm) * width - left);
        const color = tfr.isActive ? colors.danger : colors.caution;
        return (
          <Fragment key={index}>
            <Rect
              x={left}
              y={top}
              width={across}
              height={Math.max(0, bottom - top)}
              fill={color}
              fillOpacity={0.2}
              stroke={color}
              strokeWidth={1.5}
              strokeDasharray={tfr.isActive ? undefined : '4 3'}
            />
            {across >= LETTERED_FROM && (
              <SvgText
                x={left + across / 2}
                y={Math.max(0, top) + 12}
                fill={color}
                fontSize={10}
                fontFamily={fontFamily.bold}
                textAnchor="middle"
              >
                TFR
              </SvgText>
            )}
          </Fragment>
        );
      })}
      <Path
        d={masts.join('')}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
    </>
  );
}
