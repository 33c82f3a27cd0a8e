import type { Pen } from '@/models/drawings';

interface PenLook {
  name: string;
  day: string;
  night: string;
  widthPt: number;
  /** A see-through pen has no halo, so that the print beneath it stays readable. */
  opacity: number;
}

export const PEN_LOOKS: Record<Pen, PenLook> = {
  red: { name: 'Red pen', day: '#E11900', night: '#FF6B57', widthPt: 3, opacity: 1 },
  blue: { name: 'Blue pen', day: '#1230D8', night: '#7FA6FF', widthPt: 3, opacity: 1 },
  highlighter: {
    name: 'Highlighter',
    day: '#00D95F',
    night: '#1FB865',
    widthPt: 16,
    opacity: 0.4,
  },
};

export const PEN_HALO_PT = 1.25;

/** No pen marks further than this from the line that the finger took. */
export const INK_REACH_PT = 9;
