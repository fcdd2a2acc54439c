// A tone is a color that has a tint: `colors[tone]` on `colors[tone + 'Tint']` keeps a contrast ratio of 4.5 or more.
export const LIGHT_COLORS = {
  primary: '#0B6783',
  primaryTint: '#E3F1F5',
  success: '#13733F',
  successTint: '#E3F3E9',
  warning: '#935000',
  warningTint: '#FCF0DF',
  danger: '#B9261F',
  dangerTint: '#FCE9E7',
  violet: '#5B3FA8',
  violetTint: '#EFEAFA',
  rose: '#A32B5E',
  roseTint: '#FBE9F0',
  neutral: '#56646E',
  neutralTint: '#EBEFF2',
  onPrimary: '#FFFFFF',
  header: '#0B6783',
  onHeader: '#FFFFFF',
  text: '#1C2A33',
  secondaryText: '#56646E',
  background: '#F5F7F9',
  surface: '#FFFFFF',
  field: '#F4F6F8',
  cardBorder: '#E1E6EA',
  controlBorder: '#84919A',
  accent: '#F6B94A',
  inverseSurface: '#24323C',
  onInverseSurface: '#FFFFFF',
  inversePrimary: '#8FD6EC',
  backdrop: 'rgba(10, 20, 26, 0.5)',
  pressed: 'rgba(28, 42, 51, 0.1)',
};

export const DARK_COLORS = {
  primary: '#6CC5E0',
  primaryTint: '#15343F',
  success: '#6FD19A',
  successTint: '#163526',
  warning: '#F2B866',
  warningTint: '#3A2B14',
  danger: '#FF9A90',
  dangerTint: '#40201E',
  violet: '#BDA9F5',
  violetTint: '#2C2548',
  rose: '#F59BC0',
  roseTint: '#3F2030',
  neutral: '#A9B6BF',
  neutralTint: '#27333B',
  onPrimary: '#06222C',
  header: '#0C3F50',
  onHeader: '#FFFFFF',
  text: '#E9EEF1',
  secondaryText: '#A9B6BF',
  background: '#0F171C',
  surface: '#182229',
  field: '#202C34',
  cardBorder: '#2C3942',
  controlBorder: '#74838D',
  accent: '#F6B94A',
  inverseSurface: '#E9EEF1',
  onInverseSurface: '#1C2A33',
  inversePrimary: '#0B6783',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  pressed: 'rgba(233, 238, 241, 0.12)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { control: 8, card: 12, sheet: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const FIELD_HEIGHT = 48;

export const TYPOGRAPHY = {
  figure: { fontSize: 28, fontWeight: '700', lineHeight: 34 },
  rootTitle: { fontSize: 24, fontWeight: '700', lineHeight: 30 },
  heading: { fontSize: 20, fontWeight: '700', lineHeight: 26 },
  title: { fontSize: 18, fontWeight: '500', lineHeight: 24 },
  bodyBold: { fontSize: 16, fontWeight: '700', lineHeight: 22 },
  bodyMedium: { fontSize: 16, fontWeight: '500', lineHeight: 22 },
  body: { fontSize: 16, fontWeight: '400', lineHeight: 22 },
  label: { fontSize: 14, fontWeight: '500', lineHeight: 20 },
  note: { fontSize: 14, fontWeight: '400', lineHeight: 20 },
  secondary: { fontSize: 13, fontWeight: '400', lineHeight: 18 },
  caption: { fontSize: 12, fontWeight: '500', lineHeight: 16 },
};
