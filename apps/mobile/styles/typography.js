// Each weight is a font family of its own: Android ignores `fontWeight` on a bundled font.
export const fontFamilies = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
  black: 'Roboto_900Black',
};

export const typography = {
  balance: { fontSize: 52, lineHeight: 56, fontFamily: fontFamilies.black },
  display: { fontSize: 36, lineHeight: 44, fontFamily: fontFamilies.black },
  titleLarge: { fontSize: 28, lineHeight: 36, fontFamily: fontFamilies.bold },
  title: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.bold },
  titleSmall: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.bold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  detail: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
};

/** Text that is already large grows less with the system text size, as both platforms' own does. */
export const maxFontScales = {
  balance: 1.2,
  display: 1.3,
  titleLarge: 1.4,
  title: 1.6,
  titleSmall: 1.8,
  body: 2,
  detail: 2,
  caption: 2,
  // Buttons, chips, notices and toasts, which can be pinned and must leave room for the content.
  control: 1.5,
  // The same, across a window of 360 dp or more: a label wraps no more than `control` at 320 dp.
  wideControl: 1.75,
  // Labels that share one line or a fixed grid, such as the tab bar and the calendar.
  compact: 1.3,
  // The title of a tab, which is already large and shares its line with the header actions.
  tabTitle: 1.3,
};
