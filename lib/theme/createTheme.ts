import { basePalettes, BRAND_AMBER, NEAR_BLACK, WHITE } from '@/constants/tokens';
import type { Team } from '@/lib/api/types';

import {
  areColorsSimilar,
  ensureContrast,
  getContrast,
  getReadableTextColor,
  mixColors,
  SHAPE_CONTRAST,
  TEXT_CONTRAST,
} from './contrast';

export type ColorScheme = keyof typeof basePalettes;
export type TeamColors = Pick<Team, 'primaryColor' | 'secondaryColor'>;

export type ThemeColors = (typeof basePalettes)['dark'] & {
  /** Fill of heroes, shirts and initials. */
  teamPrimary: string;
  teamSecondary: string;
  textOnTeam: string;
  /** Fill of primary buttons and selected chips. */
  teamControl: string;
  textOnControl: string;
  /** Text and icons in the team's colour, on any surface. */
  teamAccent: string;
  /** Lines and shapes in the team's colour, on any surface. */
  teamLine: string;
  /** Background of the followed team's rows and of the active tab. */
  teamTint: string;
  /** Track of a switch that is on, under a white thumb. */
  switchTrackOn: string;
};

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

const BRAND_COLORS: TeamColors = { primaryColor: BRAND_AMBER, secondaryColor: WHITE };
const TINT_RATIO = 0.14;
const SCOREBOARD_RATIO = 0.55;
const MIN_THUMB_CONTRAST = 2;
/** A colour with less contrast than this on white is a yellow. */
const MIN_INK_CONTRAST = 2;

function createReadableFill(color: string): { fill: string; text: string } {
  const text = getReadableTextColor(color);
  return { fill: ensureContrast(color, [text], TEXT_CONTRAST), text };
}

/** A white team's controls take its second colour, unless that is black on the dark theme. */
function selectControlColor(team: TeamColors, scheme: ColorScheme): string {
  if (team.primaryColor.toUpperCase() !== WHITE) return team.primaryColor;
  const isHiddenOnDark = scheme === 'dark' && areColorsSimilar(team.secondaryColor, NEAR_BLACK);
  return isHiddenOnDark ? WHITE : team.secondaryColor;
}

/** Darkened for the light theme, yellow turns olive, so its text and lines take the second colour. */
function selectInkColor(team: TeamColors, scheme: ColorScheme): string {
  const controlColor = selectControlColor(team, scheme);
  const isTooPale = scheme === 'light' && getContrast(controlColor, WHITE) < MIN_INK_CONTRAST;
  const hasDarkSecondary = getContrast(team.secondaryColor, WHITE) >= SHAPE_CONTRAST;
  return isTooPale && hasDarkSecondary ? team.secondaryColor : controlColor;
}

function calculateTheme(scheme: ColorScheme, team: TeamColors): Theme {
  const palette = basePalettes[scheme];
  const controlColor = selectControlColor(team, scheme);
  const inkColor = selectInkColor(team, scheme);
  const teamLine = ensureContrast(
    inkColor,
    [palette.surface, palette.screenBackground],
    SHAPE_CONTRAST,
  );
  const hero = createReadableFill(team.primaryColor);
  const control = createReadableFill(scheme === 'dark' ? teamLine : controlColor);
  const teamTint = mixColors(palette.surface, control.fill, TINT_RATIO);
  const textBackgrounds: [string, ...string[]] = [
    palette.surface,
    palette.surfaceRaised,
    palette.screenBackground,
    teamTint,
  ];

  return {
    scheme,
    colors: {
      ...palette,
      textSecondary: ensureContrast(palette.textSecondary, textBackgrounds, TEXT_CONTRAST),
      statusLive: ensureContrast(palette.statusLive, textBackgrounds, TEXT_CONTRAST),
      teamPrimary: hero.fill,
      teamSecondary: team.secondaryColor,
      textOnTeam: hero.text,
      teamControl: control.fill,
      textOnControl: control.text,
      teamAccent: ensureContrast(inkColor, textBackgrounds, TEXT_CONTRAST),
      teamLine,
      teamTint,
      switchTrackOn: ensureContrast(teamLine, [WHITE], MIN_THUMB_CONTRAST),
    },
  };
}

const themesByKey = new Map<string, Theme>();

/** Cached, because the contrast search takes milliseconds and screens nest many themes. */
export function createTheme(scheme: ColorScheme, team: TeamColors = BRAND_COLORS): Theme {
  const key = `${scheme} ${team.primaryColor} ${team.secondaryColor}`;
  const theme = themesByKey.get(key) ?? calculateTheme(scheme, team);
  themesByKey.set(key, theme);
  return theme;
}

/** Two colours that show on the scheme's surfaces and differ from each other. */
export function selectOpponentColors(
  scheme: ColorScheme,
  homeTeam: TeamColors,
  awayTeam: TeamColors,
): { home: string; away: string } {
  const { surface, textPrimary, statusWarning } = basePalettes[scheme];
  const home = createTheme(scheme, homeTeam).colors.teamLine;
  const awayCandidates = [
    createTheme(scheme, awayTeam).colors.teamLine,
    ensureContrast(awayTeam.secondaryColor, [surface], SHAPE_CONTRAST),
    textPrimary,
  ];
  const away = awayCandidates.find((color) => !areColorsSimilar(color, home)) ?? statusWarning;
  return { home, away };
}

/** The team's colour, dark enough for the dark theme's text. */
export function createScoreboardColor(team: TeamColors | undefined): string {
  const { tabBarBackground, surface, textSecondary } = basePalettes.dark;
  if (!team) return surface;
  const tinted = mixColors(tabBarBackground, selectControlColor(team, 'dark'), SCOREBOARD_RATIO);
  return ensureContrast(tinted, [textSecondary], TEXT_CONTRAST);
}
