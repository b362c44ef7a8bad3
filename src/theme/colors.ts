/** The same in both schemes. The `overlay` and `onDark` colors are for photos and gradients. */
const fixedColors = {
  primary: '#D0F205',
  onPrimary: '#111111',
  heart: '#FF3040',
  overlay: 'rgba(0, 0, 0, 0.62)',
  onDark: '#FFFFFF',
  onDarkMuted: '#D9D9D9',
  onDarkFill: 'rgba(255, 255, 255, 0.16)',
  black: '#000000',
};

export const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F5F5',
  border: '#E9E9E9',
  text: '#111111',
  textMuted: '#666666',
  accent: '#596B00',
  accentMuted: '#EDF2C9',
  progress: '#758600',
  success: '#0C7A24',
  successMuted: '#E6F5E9',
  warning: '#8A5200',
  warningMuted: '#FFF3DC',
  danger: '#C22F2F',
  dangerMuted: '#FDECEC',
  rank: '#6D10C4',
  rankMuted: '#F3E8FF',
  tabBar: '#FAFAFA',
  illustration: '#262626',
};

export type Colors = typeof lightColors;

export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#000000',
  surface: '#1A1A1A',
  surfaceMuted: '#2A2A2A',
  border: '#333333',
  text: '#FFFFFF',
  textMuted: '#AAAAAA',
  accent: '#D0F205',
  accentMuted: '#2A2E15',
  progress: '#D0F205',
  success: '#5FD97A',
  successMuted: '#12291A',
  warning: '#FFB84D',
  warningMuted: '#33260F',
  danger: '#FF7A7A',
  dangerMuted: '#361717',
  rank: '#CA88FF',
  rankMuted: '#2A1442',
  tabBar: '#111111',
  illustration: '#555555',
};

export const gradients = {
  wallet: ['#151515', '#151515', '#4B5A00'],
  prize: ['#2E0057', '#6D10C4'],
  /** Keeps the status bar and buttons legible on a photo. */
  scrim: ['rgba(0, 0, 0, 0.5)', 'rgba(0, 0, 0, 0)'],
} as const;

/** For coins and the podium. */
export const metals = {
  gold: { highlight: '#FFF2A8', base: '#F2B705', shadow: '#8A5A00' },
  silver: { highlight: '#FFFFFF', base: '#B8C0CC', shadow: '#5B6470' },
  bronze: { highlight: '#FFD3A8', base: '#CD7F32', shadow: '#6B3A10' },
  lime: { highlight: '#F4FFB0', base: '#C2E607', shadow: '#596B00' },
  violet: { highlight: '#EBD4FF', base: '#A855F7', shadow: '#4C1D95' },
};

export type Metal = keyof typeof metals;

export const avatarColors = ['#FDBA74', '#F9A8D4', '#6EE7B7', '#7DD3FC', '#C4B5FD', '#FDE047'];
