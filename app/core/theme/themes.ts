const light = {
  gold: '#D4A017',
  goldBright: '#F0C040',
  onGold: '#111111',
  /** Secondary text on gold. */
  onGoldQuiet: '#3D2E00',
  /** Gold as text on the page, where plain gold is too pale. */
  goldText: '#7D6608',
  goldWash: '#FBF0CF',
  /** One's own bubbles: soft enough for a yellow emoji to stand out. Text on it is `onGold`. */
  own: '#F5E5B0',
  bar: '#1A1A1A',
  barInset: '#333333',
  onBar: '#FAFAFA',
  onBarQuiet: '#B8B8B8',
  page: '#EFEFEF',
  card: '#FFFFFF',
  inset: '#F5F5F5',
  neutral: '#DEDEDE',
  text: '#1A1A1A',
  quiet: '#525252',
  placeholder: '#6B6B6B',
  line: '#D4D4D4',
  error: '#B91C1C',
  onError: '#FFFFFF',
  success: '#166534',
  notice: '#FEF3C7',
  onNotice: '#92400E',
  scrim: 'rgba(0, 0, 0, 0.55)',
  /** Behind a picture, a video or a call. */
  stage: '#000000',
  /** Red on the dark bars. */
  alert: '#DC2626',
  /** A person's own colour: their avatar's fill, and their name in a group. */
  person1: '#B42318',
  person2: '#A14A06',
  person3: '#6B6400',
  person4: '#1E6B33',
  person5: '#0B6A6E',
  person6: '#1D55B8',
  person7: '#6B3FC0',
  person8: '#A8256E',
  initials: '#FFFFFF',
  // Blurb bubbles keep their pastels and dark text in both themes.
  paper: '#FFFFFF',
  onPaper: '#1A1A1A',
  onPaperQuiet: '#595959',
  sun: '#FAD978',
  onSun: '#3A2A00',
  rose: '#FBCFD4',
  onRose: '#5C1220',
  sky: '#C8E3F8',
  onSky: '#0C3352',
  moss: '#CFE8C4',
  onMoss: '#1B3D12',
};

export type ColorRole = keyof typeof light;

const dark: typeof light = {
  ...light,
  onGold: '#0D0D0D',
  goldText: '#F0C040',
  goldWash: '#3A300F',
  own: '#D8C89C',
  bar: '#0D0D0D',
  barInset: '#2A2A2A',
  page: '#141414',
  card: '#2A2A2A',
  inset: '#404040',
  neutral: '#404040',
  text: '#FAFAFA',
  quiet: '#D4D4D4',
  placeholder: '#B0B0B0',
  line: '#737373',
  error: '#F87171',
  onError: '#0D0D0D',
  success: '#4ADE80',
  notice: '#5C4A05',
  onNotice: '#FEF3C7',
  scrim: 'rgba(0, 0, 0, 0.7)',
  person1: '#FDA29B',
  person2: '#FDB87A',
  person3: '#DDD16B',
  person4: '#8FDB9F',
  person5: '#7AD9DC',
  person6: '#A3C4FD',
  person7: '#C9B3FB',
  person8: '#F9A8D2',
  initials: '#141414',
  paper: '#F1EEE7',
};

/** `textScale` follows a browser's text size. Phones scale text themselves, and pass 1. */
export function createThemes(textScale: number) {
  const type = (size: number, line: number) => ({ fontSize: size * textScale, lineHeight: line * textScale });
  const shared = {
    space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 },
    radius: { xs: 4, sm: 8, md: 12, lg: 16, sheet: 20, pill: 999 },
    type: {
      caption: type(12, 16),
      small: type(14, 20),
      body: type(16, 22),
      title: type(18, 24),
      heading: type(24, 30),
      display: type(32, 40),
    },
    size: { touch: 44, form: 400, card: 440, column: 640 },
    shadow: '0 2px 8px rgba(0, 0, 0, 0.1)',
    /** Sets a white bubble off from a white sheet too. */
    lift: '0 1px 6px rgba(0, 0, 0, 0.18)',
  };
  return { light: { ...shared, isDark: false, colors: light }, dark: { ...shared, isDark: true, colors: dark } };
}

export type Theme = ReturnType<typeof createThemes>['light'];
