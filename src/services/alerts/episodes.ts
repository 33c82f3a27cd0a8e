import { URGENCY, type AlertRule, type Hazard } from './rule';

type Gravity = Pick<Hazard, 'level' | 'severity'>;

interface Episode {
  /** The worst that the pilot has been told of. */
  told: Gravity;
  acknowledged: Gravity | null;
  /** Since when it has been gone, or less than what was told. */
  easedAt: number | null;
}

/** What the pilot knows of one rule's hazards, kept until each has been left behind. */
export interface Episodes {
  /** Gives the hazards to announce: the new ones, and those that are worse than they have lately been. */
  follow(hazards: Hazard[], now: number): Hazard[];
  acknowledge(hazard: Hazard): void;
  isAcknowledged(hazard: Hazard): boolean;
}

const isWorse = (a: Gravity, b: Gravity): boolean =>
  (URGENCY[a.level] - URGENCY[b.level] || (a.severity ?? 0) - (b.severity ?? 0)) > 0;

export function createEpisodes(
  rearmsAfterMs: number,
  staysAcknowledged?: AlertRule['staysAcknowledged'],
): Episodes {
  const episodes = new Map<string, Episode>();
  return {
    follow(hazards, now) {
      if (hazards.length === 0 && episodes.size === 0) return hazards;
      episodes.forEach((episode, id) => {
        const present = hazards.find((hazard) => hazard.id === id);
        const isHeld = episode.acknowledged && staysAcknowledged?.(id);
        const hasEased = present ? isWorse(episode.told, present) : !isHeld;
        episode.easedAt = hasEased ? (episode.easedAt ?? now) : null;
        if (episode.easedAt === null || now - episode.easedAt < rearmsAfterMs) return;
        if (!present) return void episodes.delete(id);
        const acknowledged = episode.acknowledged && present;
        episodes.set(id, { told: present, acknowledged, easedAt: null });
      });
      return hazards.filter((hazard) => {
        const episode = episodes.get(hazard.id);
        if (episode && !isWorse(hazard, episode.told)) return false;
        episodes.set(hazard.id, { told: hazard, acknowledged: null, easedAt: null });
        return true;
      });
    },
    acknowledge(hazard) {
      const episode = episodes.get(hazard.id);
      if (episode) episode.acknowledged = hazard;
    },
    isAcknowledged(hazard) {
      const acknowledged = episodes.get(hazard.id)?.acknowledged;
      return !!acknowledged && !isWorse(hazard, acknowledged);
    },
  };
}
