import { ECHOES, FIRST_ECHO, UNKNOWN } from '@/constants/radar';
import { toInstant } from '@/utils/weather/reportTime';
import { readPlace, type AskVerb } from './verb';

export const radar: AskVerb = {
  name: 'radar',
  description: 'Reads a position, and gives what the newest radar frame shows there, of any age',
  needs: 'api',
  async answer(question, app) {
    const { level, observedAt } = await app.radar.probe(readPlace(question));
    return {
      covered: level !== UNKNOWN,
      minDbz: level >= FIRST_ECHO ? ECHOES[level - FIRST_ECHO].minDbz : null,
      observedAt: observedAt === null ? null : toInstant(observedAt),
    };
  },
};
