export const NOTICE_TITLE = 'Not for primary navigation';

export const NOTICE_TEXT =
  'Isogon is not certified for navigation. Its charts, position, weather and traffic can be late, incomplete or wrong. As pilot in command you remain responsible for current official information and for navigating by approved means.';
