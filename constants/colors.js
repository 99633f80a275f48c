export const BRAND_COLORS = {
  blue: '#3182CE',
  white: '#FFFFFF',
};

export const BRAND_GRADIENT_COLORS = ['#1A365D', '#2B6CB0'];

/** Black and white lines of a transparent illustration are both visible on this grey. */
export const ILLUSTRATION_BACKGROUND = '#718096';

export const DARK_COLORS = {
  background: '#0D1117',
  surface: '#1A202C',
  surfaceRaised: '#252E3E',
  border: '#2D3748',
  text: '#E2E8F0',
  textSecondary: '#A0AEC0',
  textDimmed: '#8793A5',
  dotLeader: '#5A667A',
  primary: '#63B3ED',
  primarySurface: '#16293D',
  onPrimary: '#0D1117',
  success: '#68D391',
  successSurface: '#15291F',
  successGauge: '#68D391',
  caution: '#F6AD55',
  cautionSurface: '#33260F',
  cautionGauge: '#F6AD55',
  warning: '#FC6F6F',
  warningSurface: '#361A1D',
  warningGauge: '#FC6F6F',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  cardBorder: '#1A202C',
};

export const LIGHT_COLORS = {
  background: '#F7FAFC',
  surface: '#FFFFFF',
  surfaceRaised: '#EDF2F7',
  border: '#E2E8F0',
  text: '#2D3748',
  textSecondary: '#4A5568',
  textDimmed: '#69768B',
  dotLeader: '#A0AEC0',
  primary: '#2B6CB0',
  primarySurface: '#EBF8FF',
  onPrimary: '#FFFFFF',
  success: '#276749',
  successSurface: '#F0FFF4',
  successGauge: '#38A169',
  caution: '#A35A00',
  cautionSurface: '#FFF7E6',
  cautionGauge: '#ED8936',
  warning: '#C53030',
  warningSurface: '#FFF5F5',
  warningGauge: '#E53E3E',
  backdrop: 'rgba(26, 32, 44, 0.45)',
  cardBorder: '#E2E8F0',
};

/** The theme color names and default icon of each status tone. */
export const TONES = {
  neutral: { color: 'textSecondary', surface: 'surfaceRaised', icon: 'information-circle' },
  primary: { color: 'primary', surface: 'primarySurface', icon: 'information-circle' },
  success: { color: 'success', surface: 'successSurface', icon: 'checkmark-circle' },
  caution: { color: 'caution', surface: 'cautionSurface', icon: 'alert-circle' },
  warning: { color: 'warning', surface: 'warningSurface', icon: 'warning' },
};
