import type { HelpTopic } from './topic';

export const ALERTS: HelpTopic = {
  id: 'alerts',
  title: 'Alerts',
  summary: 'What Isogon calls out, and when',
  icon: 'volume-high',
  tone: 'danger',
  leadsTo: { page: 'Alerts', label: 'Choose and hear alerts' },
  entries: [
    {
      title: 'Hearing alerts',
      text: 'Each is spoken once, and again only if it gets worse. It sounds on silent and with the screen off, at the media volume. Pair your headset, and play a sample under Settings, Alerts before you fly.',
      keywords: 'audio sound voice speech bluetooth',
    },
    {
      title: 'Answering an alert',
      text: 'Amber is a caution and red a warning. Tap it to see the hazard. Tap × to put it away until it gets worse, or until you leave it and meet it again.',
      keywords: 'dismiss silence acknowledge mute banner',
    },
    {
      title: 'Terrain ahead',
      text: 'You get a caution for under 300 ft of clearance in the next minute, and “pull up” for under 100 ft in 30 seconds. Isogon looks straight along your track, not around a turn. “Terrain not checked” means that it lacks the ground ahead, or your altitude.',
      keywords: 'mountain taws',
    },
    {
      title: 'A TFR ahead',
      text: 'You are told two minutes before an active TFR, and again inside it. One with no outline raises no alert, so read the list before you go.',
      keywords: 'restriction',
    },
    {
      title: 'Weather at your destination',
      text: 'Once you are moving, you are told when its report falls a category or gains a thunderstorm. New reports need the internet or an ADS-B receiver.',
      keywords: 'metar worse',
    },
    {
      title: 'Near an airport',
      text: 'In the pattern, on final and climbing out, only ground that you would hit and towers in your way are called. In the pattern that can be as late as 10 seconds ahead, and only red traffic is spoken.',
      keywords: 'landing takeoff quiet nuisance',
    },
  ],
};
