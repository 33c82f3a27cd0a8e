import type { HelpTopic } from './topic';

export const APPROACHES: HelpTopic = {
  id: 'approaches',
  title: 'Flying an approach',
  summary: 'Its legs, the miss, the timer and the notepad',
  icon: 'git-merge',
  tone: 'accent',
  entries: [
    {
      title: 'Load an approach',
      text: 'On its plate, tap Fly approach, then a transition or Vectors to final. The legs join the end of your route. Tap Loaded to start them now, change them or remove them. They are advisory: fly the plate.',
      keywords: 'ils rnav vor localizer activate iaf procedure',
    },
    {
      title: 'The next fix and its altitude',
      text: 'A line under the altitude marks a minimum, and a line over it a maximum. Read your minimums from the plate. The needle reaches its end 1 nm off course, and 0.3 nm on final.',
      keywords: 'step down cdi mda decision',
    },
    {
      title: 'Holds, turns and climbs',
      text: 'Holds and procedure turns are drawn for 120 knots, and you can fly any entry. A dashed leg ends at an altitude, so its length is an estimate.',
      keywords: 'holding pattern teardrop parallel reversal arc',
    },
    {
      title: 'The missed approach',
      text: 'The legs stop at the missed approach point. Tap Go missed to fly on to the hold. If you tap early, they still lead over that point first.',
      keywords: 'around suspend',
    },
    {
      title: 'The timer',
      text: 'Tap the stopwatch on an approach plate, or on the map while you fly the legs. Tap the time to start again from zero.',
      keywords: 'timed clock',
    },
    {
      title: 'A plate with no legs',
      text: 'The FAA leaves about one approach in five uncoded, and the plate then says Not coded. Legs are never taken from a similar approach, or from another cycle than the plate’s.',
      keywords: 'cifp',
    },
    {
      title: 'No steering on an approach',
      text: 'The autopilot output stops where an approach begins, and says so aloud.',
    },
    {
      title: 'The notepad',
      text: 'Tap the clipboard on a plate’s bar, or in Draw on the map. The blank, clearance and ATIS pages stay put, and each keeps its ink until you clear it.',
      keywords: 'scratchpad craft write copy',
    },
  ],
};
