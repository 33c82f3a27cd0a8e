import type { HelpTopic } from './topic';

export const AIRSPACE: HelpTopic = {
  id: 'airspace',
  title: 'Airspace',
  summary: 'Floors, ceilings and whom to call',
  icon: 'layers',
  tone: 'accent',
  entries: [
    {
      title: 'What airspace is here',
      text: 'Long-press the map and drag the card up. It lists the airspace over that point, lowest first, with your altitude in a side view. Touch a row to outline it on the map. Press a second point to see the shelves between the two.',
      keywords: 'class bravo charlie delta floor ceiling shelf mode c veil',
    },
    {
      title: 'Airspace ahead',
      text: 'Isogon speaks two minutes before your track, climb or descent takes you into Class B, C or D, or a prohibited, restricted or special rules area. A MOA is only shown. The airspace that you took off in stays quiet until you have left it.',
      keywords: 'alert warning sfra frz',
    },
    {
      title: 'Once you are cleared',
      text: 'Tap × on the alert. That covers every shelf of that airspace until you have left it. For an IFR flight, switch off “Class B, C and D” in Settings, Alerts. A chip on the map reminds you until it is on again.',
      keywords: 'acknowledge silence clearance',
    },
    {
      title: 'What the airspace data cannot say',
      text: 'It does not know whether a restricted area, a MOA or a part-time tower is active. It has no National Security Areas or ADIZ, and covers only the United States. Heights are compared with GPS altitude, so leave room: your altimeter is what counts.',
      keywords: 'hot cold nsa canada mexico',
    },
    {
      title: '“Airspace unknown”',
      text: 'Your database has no airspace that can be read, so there are no airspace alerts. Update it in Downloads.',
      keywords: 'incomplete',
    },
  ],
};
