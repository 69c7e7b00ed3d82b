export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 18;
export const PILL_RADIUS = 999;
export const MIN_TOUCH_SIZE = 44;

export const NEAR_BLACK = '#050E19';
export const WHITE = '#FFFFFF';
export const BRAND_AMBER = '#F5B524';
export const YELLOW_CARD = '#FFD21E';
export const RED_CARD = '#F0433A';
export const OUTCOME_FILLS = { W: '#087A3E', D: '#5F7283', L: '#C02620' };

export const basePalettes = {
  dark: {
    screenBackground: '#050E19',
    surface: '#122431',
    surfaceRaised: '#1C3444',
    divider: '#22394A',
    textPrimary: '#EEF3F8',
    textSecondary: '#9BB0C1',
    statusLive: '#3DDC84',
    statusWarning: '#F5B524',
    statusError: '#FF8A80',
    tabBarBackground: '#0A1623',
    switchTrackOff: '#3A5163',
  },
  light: {
    screenBackground: '#EFF3F7',
    surface: '#FFFFFF',
    surfaceRaised: '#EDF1F6',
    divider: '#DFE6EE',
    textPrimary: '#0B1724',
    textSecondary: '#566778',
    statusLive: '#087A3E',
    statusWarning: '#8F5B00',
    statusError: '#C02620',
    tabBarBackground: '#FFFFFF',
    switchTrackOff: '#C3CEDA',
  },
};

export const fontFamilies = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  condensed: 'BarlowCondensed_700Bold',
};

export const textVariants = {
  heroScore: { fontFamily: fontFamilies.condensed, fontSize: 60, lineHeight: 72 },
  display: { fontFamily: fontFamilies.condensed, fontSize: 42, lineHeight: 50 },
  title: { fontFamily: fontFamilies.condensed, fontSize: 34, lineHeight: 41 },
  score: { fontFamily: fontFamilies.condensed, fontSize: 24, lineHeight: 29 },
  figure: { fontFamily: fontFamilies.condensed, fontSize: 18, lineHeight: 22 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 23 },
  button: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 19 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 19 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 17 },
  label: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 14 },
} as const;

/** The mark, a downward pennant with one stripe, in a 100 × 100 box. */
export const MARK_PATH = 'M8 6H92L82.9 26H17.1Z M22.6 38H77.4L50 98Z';
