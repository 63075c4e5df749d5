import type { FacilityType } from '@/types/api';

export const lightColors = {
  primary: '#174A84',
  primaryTint: '#E3EEF9',
  onPrimary: '#FFFFFF',
  background: '#F3F7FB',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EEF5',
  border: '#E6EDF4',
  /** Outlines of chips and fields. */
  controlBorder: '#BCC9D8',
  /** The track of a switch that is off. */
  controlTrack: '#8293A6',
  text: '#16283B',
  textSecondary: '#52657A',
  success: '#0B7A4B',
  successTint: '#E0F4EA',
  caution: '#7A4100',
  cautionTint: '#FFF0D9',
  danger: '#B42332',
  dangerTint: '#FDE8EA',
  onDanger: '#FFFFFF',
  shadow: 'rgba(23, 74, 132, 0.12)',
  backdrop: 'rgba(11, 23, 38, 0.55)',
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

export const darkColors: ThemeColors = {
  primary: '#8DBDF5',
  primaryTint: '#1F3A59',
  onPrimary: '#0B1726',
  background: '#0B1726',
  surface: '#16263A',
  surfaceMuted: '#1D2F45',
  border: '#24384F',
  controlBorder: '#47607D',
  controlTrack: '#64798F',
  text: '#E9F0F8',
  textSecondary: '#A5B6C9',
  success: '#6FD6A3',
  successTint: '#143A2C',
  caution: '#FFC46B',
  cautionTint: '#42300F',
  danger: '#FF9AA2',
  dangerTint: '#4A1D24',
  onDanger: '#0B1726',
  shadow: 'rgba(0, 0, 0, 0.35)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** The same in both themes, as on the city's signs. */
export const facilityColors: Record<FacilityType | 'symbol', string> = {
  shelter: '#0B7A4B',
  emergency_shelter: '#0F6E8C',
  aed: '#C62F3E',
  symbol: '#FFFFFF',
};
