import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { ink } from '@/constants/chartInks';
import { routeInk } from '@/constants/routeInks';
import { clearanceInk } from '@/constants/terrain';
import { space } from '@/constants/theme';
import { trafficInk } from '@/constants/traffic';
import { Chip } from '../../common/Chip';
import { Glass } from '../../common/Glass';
import { ProgressBar } from '../../common/ProgressBar';
import { Text } from '../../common/Text';
import { FigureLine } from '../../tools/press/FigureLine';
import { RadioCall } from '../../tools/press/RadioCall';
import { CategoryBadge } from '../../weather/reports/CategoryBadge';
import {
  Airfield,
  Airplane,
  CasedLine,
  Course,
  Pin,
  ring,
  Tag,
  Target,
  Tfr,
  ThinLine,
  Tower,
} from './marks';
import { PlateSketch } from './PlateSketch';
import { FOOTHILLS, RIDGE, Scene } from './Scene';

const styles = StyleSheet.create({
  card: { flex: 1, maxWidth: 340, gap: 2, paddingHorizontal: space.md, paddingVertical: space.sm },
  progress: { maxWidth: 240, gap: 6, paddingBottom: space.md },
  badges: { flexDirection: 'row', gap: space.xs, padding: space.sm },
});

const PICTURES = {
  setup: (
    <Scene
      label="The charts around the airplane being downloaded"
      drawing={
        <>
          <Path d="M-96 22H96V124H-96Z" fill={ink.accuracy} stroke={ink.ownship} strokeWidth={2} />
          <Airplane y={72} turnDeg={40} />
        </>
      }
    >
      <Glass corner="card" style={[styles.card, styles.progress]}>
        <Text variant="detail" weight="semibold">
          Everything for this area
        </Text>
        <ProgressBar label="Download" share={0.65} />
      </Glass>
    </Scene>
  ),
  updates: (
    <Scene
      label="A chart with the red badge that says it has expired"
      drawing={
        <>
          <Airfield x={70} y={50} />
          <Airplane x={-20} y={88} turnDeg={66} />
        </>
      }
    >
      <Chip overChart tone="danger" icon="alert-circle" label="Chart expired" />
    </Scene>
  ),
  devices: (
    <Scene
      label="Two traffic targets near the airplane, one of them amber"
      drawing={
        <>
          <ThinLine d={ring(0, 130, 52) + ring(0, 130, 104)} />
          <Airplane y={130} />
          <Target x={-82} y={92} turnDeg={200} color={trafficInk.airborne} />
          <Tag x={-82} y={118} text="−12" />
          <Target x={44} y={64} turnDeg={240} color={ink.caution} />
          <Tag x={44} y={38} text="+03↑" />
        </>
      }
    />
  ),
  map: (
    <Scene
      label="The airplane on a magenta course, inside a range ring"
      drawing={
        <>
          <ThinLine d={ring(-36, 122, 66)} />
          <Course d={`M-110 163L88 53${ring(100, 46, 14)}`} />
          <Airfield x={100} y={46} />
          <Tfr x={104} y={152} r={30} />
          <Airplane x={-36} y={122} turnDeg={61} />
          <Tag x={-76} y={69} text="5 nm" />
        </>
      }
    />
  ),
  measuring: (
    <Scene
      label="A pin on an airport, and the card with its bearing, distance and words to say"
      drawing={
        <>
          <CasedLine d="M-90 78L90 56" color={ink.light} width={3} />
          <Airfield x={90} y={56} />
          <Pin x={90} y={56} />
          <Airplane x={-90} y={78} turnDeg={60} />
        </>
      }
    >
      <Glass corner="card" style={styles.card}>
        <FigureLine text="to: 083° 8.2 nm / from: 263°" timeEnRoute={null} />
        <RadioCall words="8 miles west of Auburn, 3,500" tag="GPS" dial={null} />
      </Glass>
    </Scene>
  ),
  routes: (
    <Scene
      label="The airplane on the magenta leg of a route, with a pink leg to come"
      drawing={
        <>
          <CasedLine d="M-118 62L-72 132" color={routeInk.idle} width={2.5} />
          <CasedLine d="M34 62L116 116" color={routeInk.ahead} width={4} />
          <Course d={`M-72 132L11 63${ring(22, 54, 14)}`} />
          <Airfield x={-118} y={62} />
          <Airfield x={116} y={116} />
          <Tag x={22} y={26} text="CARRO" />
          <Airplane x={-36} y={102} turnDeg={50} />
        </>
      }
    />
  ),
  plates: <Scene label="The airplane on an approach plate" drawing={<PlateSketch />} />,
  airports: (
    <Scene
      label="Three airports around the airplane, each with its bearing and distance"
      drawing={
        <>
          <ThinLine d="M0 112L-58 56M0 112L92 58M0 112L56 152" />
          <Airfield x={-58} y={56} />
          <Tag x={-58} y={32} text="314° 4.8 nm" />
          <Airfield x={92} y={58} />
          <Tag x={88} y={34} text="060° 6.4 nm" />
          <Airfield x={56} y={152} />
          <Tag x={56} y={177} text="126° 4.1 nm" />
          <Airplane y={112} turnDeg={10} />
        </>
      }
    />
  ),
  weather: (
    <Scene
      label="An active TFR, an upcoming one, and the four flight categories"
      drawing={
        <>
          <Tfr x={-74} y={70} r={44} />
          <Tag x={-74} y={70} text="Active" />
          <Tfr x={78} y={76} r={52} upcoming />
          <Tag x={78} y={76} text="Upcoming" />
          <Airplane x={-4} y={116} />
        </>
      }
    >
      <Glass corner="card" style={styles.badges}>
        {(['VFR', 'MVFR', 'IFR', 'LIFR'] as const).map((category) => (
          <CategoryBadge key={category} category={category} stale={false} />
        ))}
      </Glass>
    </Scene>
  ),
  terrain: (
    <Scene
      label="Amber and red ground ahead of the airplane, and a tower"
      drawing={
        <>
          <Path d={FOOTHILLS + RIDGE} fillRule="evenodd" fill={clearanceInk.amber} />
          <Path d={RIDGE} fill={clearanceInk.red} />
          <Tower x={6} y={78} />
          <Airplane x={-50} y={122} turnDeg={48} />
        </>
      }
    >
      <Chip overChart tone="caution" icon="warning" label="Obstacle 12 o'clock, 2.1 nm" />
    </Scene>
  ),
};

export type PictureName = keyof typeof PICTURES;

export function TopicPicture({ name }: { name: PictureName }): ReactNode {
  return PICTURES[name];
}
