import { formatDistance, formatFeet } from '@/utils/format';
import { spokenDistance } from '@/utils/spoken';
import type { ObstacleService } from '../../obstacles/obstacleService';
import type { AlertRule } from '../rule';

export function obstacleRule({
  obstacles,
}: {
  obstacles: Pick<ObstacleService, 'store'>;
}): AlertRule {
  return {
    kind: 'obstacle',
    switch: {
      setting: 'obstacleCaution',
      title: 'Obstacles',
      detail: 'Over 500 ft tall, in the next minute',
      sample: "Obstacle, 12 o'clock, 2 miles",
    },
    watches: [obstacles.store],
    check({ flight, unit }) {
      const { ahead } = obstacles.store.getState();
      if (!flight || !ahead) return [];
      return [
        {
          id: ahead.obstacle.id,
          level: 'caution',
          message: `Obstacle ahead, ${formatDistance(ahead.distanceNm, unit)}, top ${formatFeet(ahead.topAboveFt)} above you`,
          spoken: `Obstacle, ${spokenDistance(ahead.distanceNm, unit)}`,
          leadsTo: { focus: { place: ahead.obstacle, withAirplane: true } },
        },
      ];
    },
  };
}
