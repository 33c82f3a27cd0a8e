export const fontFamily = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'B612Mono_400Regular',
} as const;

export type FontWeight = keyof typeof fontFamily;

const face = (fontSize: number, lineHeight: number, weight: FontWeight, letterSpacing = 0) => ({
  fontSize,
  lineHeight,
  fontFamily: fontFamily[weight],
  letterSpacing,
});

export const typography = {
  largeTitle: face(34, 41, 'bold', -0.7),
  title: face(28, 34, 'bold', -0.5),
  figure: face(26, 28, 'bold', -0.5),
  heading: face(22, 28, 'semibold', -0.3),
  subheading: face(18, 24, 'semibold', -0.2),
  row: face(17, 22, 'regular', -0.2),
  body: face(16, 22, 'regular', -0.1),
  detail: face(14, 20, 'regular'),
  caption: face(12, 16, 'regular'),
  label: face(11, 14, 'semibold', 0.2),
  report: face(13, 20, 'mono'),
};

export type TextVariant = keyof typeof typography;
