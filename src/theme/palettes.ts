export type ColorScheme = 'light' | 'dark';

/** Green, amber and red are reserved for status. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export interface Palette {
  background: string;
  card: string;
  control: string;
  /** A control that sits directly on the background and should recede, such as a search field. */
  subtleControl: string;
  /** The selected segment of a segmented control. */
  raisedControl: string;
  border: string;
  text: string;
  textSecondary: string;
  textTertiary: string;
  accent: string;
  /** Text on an `accent` or `danger` fill. */
  onAccent: string;
  success: string;
  warning: string;
  /** Legible amber text on a light surface is brown, and a tint of it would be grey. */
  warningTint: string;
  danger: string;
  /** A card in an error state, such as the tile of a lost scale. */
  dangerCard: string;
  switchTrack: string;
  switchThumb: string;
  scrim: string;
  /** The alpha of a tint, as two hexadecimal digits. */
  tintAlpha: string;
}

export const palettes: Record<ColorScheme, Palette> = {
  dark: {
    background: '#000000',
    card: '#17191C',
    control: '#26292E',
    subtleControl: '#17191C',
    raisedControl: '#454A53',
    border: '#2A2E33',
    text: '#F4F6F8',
    textSecondary: '#B6BDC6',
    textTertiary: '#939BA5',
    accent: '#6CC6FF',
    onAccent: '#04182A',
    success: '#5FD083',
    warning: '#F2B04A',
    warningTint: '#F2B04A26',
    danger: '#FF7A80',
    dangerCard: '#361417',
    switchTrack: '#33373D',
    switchThumb: '#FFFFFF',
    scrim: '#000000B8',
    tintAlpha: '26',
  },
  light: {
    background: '#F3F4F6',
    card: '#FFFFFF',
    control: '#E8EAEE',
    subtleControl: '#E8EAEE',
    raisedControl: '#FFFFFF',
    border: '#DDE0E5',
    text: '#101318',
    textSecondary: '#505863',
    textTertiary: '#5F6772',
    accent: '#0A62A8',
    onAccent: '#FFFFFF',
    success: '#17692F',
    warning: '#8A5200',
    warningTint: '#FFB82E33',
    danger: '#B3202A',
    dangerCard: '#FDEEEF',
    switchTrack: '#C3C8D0',
    switchThumb: '#FFFFFF',
    scrim: '#10131873',
    tintAlpha: '1A',
  },
};

/** The colours of a badge, an icon square or a notice. */
export function getToneColors(palette: Palette, tone: Tone): { foreground: string; tint: string } {
  if (tone === 'neutral') return { foreground: palette.textSecondary, tint: palette.control };
  if (tone === 'warning') return { foreground: palette.warning, tint: palette.warningTint };
  return { foreground: palette[tone], tint: palette[tone] + palette.tintAlpha };
}
