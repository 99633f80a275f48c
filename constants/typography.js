export const FONT_FAMILIES = {
  regular: 'Rubik_400Regular',
  medium: 'Rubik_500Medium',
  semibold: 'Rubik_600SemiBold',
};

/** `maxScale` limits system font scaling; text that is already large grows less. */
export const TEXT_VARIANTS = {
  label: { fontSize: 12, lineHeight: 16, weight: 'medium', maxScale: 2 },
  small: { fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 14, lineHeight: 20, weight: 'regular', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  subheading: { fontSize: 18, lineHeight: 24, weight: 'medium', maxScale: 1.8 },
  heading: { fontSize: 20, lineHeight: 26, weight: 'medium', maxScale: 1.6 },
  title: { fontSize: 24, lineHeight: 30, weight: 'medium', maxScale: 1.4 },
  readout: { fontSize: 34, lineHeight: 42, weight: 'medium', maxScale: 1.3 },
  result: { fontSize: 56, lineHeight: 64, weight: 'medium', maxScale: 1.15 },
};

export const PROCEDURE_TEXT_SCALES = { standard: 1, large: 1.2, largest: 1.45 };

/** Body text is 18 dp on a tablet and 16 dp on a phone. */
export const TABLET_TEXT_SCALE = 18 / 16;

/** For a card that spans a portrait tablet. */
export const FULL_WIDTH_TEXT_SCALE = 1.3;
