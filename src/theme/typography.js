// Each weight is its own family: Android ignores `fontWeight` for fonts loaded at run time.
export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  serif: 'Literata_400Regular',
};

const { medium, semiBold, bold, serif } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: bold, fontSize: 27, lineHeight: 34 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  reading: { fontFamily: medium, fontSize: 17, lineHeight: 27 },
  label: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  tileCaption: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  promptLarge: { fontFamily: serif, fontSize: 25, lineHeight: 33 },
  prompt: { fontFamily: serif, fontSize: 20, lineHeight: 28 },
  entry: { fontFamily: serif, fontSize: 17, lineHeight: 28 },
  entryPreview: { fontFamily: serif, fontSize: 15, lineHeight: 22 },
};

/** The largest variants scale less than body text, as the platforms' own titles do. */
export const MAX_FONT_SCALES = { display: 1.5, promptLarge: 1.5 };

/** Caps the text scale in headers and the tab bar, whose height is fixed. */
export const MAX_CHROME_FONT_SCALE = 1.3;
