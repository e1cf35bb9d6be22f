const NEUTRALS = {
  light: {
    page: '#fafafa',
    card: '#ffffff',
    sunken: '#f0f1f6',
    text: '#1a1a2e',
    muted: '#5f6673',
    border: '#e0e6ef',
    outline: '#888e9e',
    onAccent: '#ffffff',
    danger: '#dc2626',
    success: '#167047',
    flower: '#a35200',
    flowerSoft: '#fff0d6',
    petal: '#ffb938',
    heart: '#c81e56',
    heartSoft: '#ffe8ee',
    backdrop: '#ebecf3',
  },
  dark: {
    page: '#121220',
    card: '#1d1d30',
    sunken: '#28283f',
    text: '#f3f2fa',
    muted: '#a9adbd',
    border: '#33334d',
    outline: '#73758f',
    onAccent: '#1a1a2e',
    danger: '#ff8a8a',
    success: '#6fd9a4',
    flower: '#ffc266',
    flowerSoft: '#3f2f17',
    petal: '#ffc266',
    heart: '#ff8fb0',
    heartSoft: '#452031',
    backdrop: '#08080f',
  },
};

/** A photo is as bright in either mode, so what lies over one never changes. */
const OVER_PHOTOS = { scrim: 'rgba(12, 12, 24, 0.62)', onScrim: '#ffffff' };

const ACCENTS = {
  violet: {
    light: { accent: '#6c5ce7', accentText: '#5444c9', tint: '#ebe7fb' },
    dark: { accent: '#a99dff', accentText: '#c4bbff', tint: '#2d2852' },
  },
  rose: {
    light: { accent: '#cc2a6b', accentText: '#ab1853', tint: '#fce6ef' },
    dark: { accent: '#ff8fb8', accentText: '#ffb3cf', tint: '#46213a' },
  },
  ocean: {
    light: { accent: '#0b72b5', accentText: '#085d95', tint: '#dfeffb' },
    dark: { accent: '#6cc0f7', accentText: '#9bd5fb', tint: '#17334e' },
  },
  forest: {
    light: { accent: '#1f7a50', accentText: '#17623f', tint: '#dff2e7' },
    dark: { accent: '#6fd3a0', accentText: '#98e3bc', tint: '#193a33' },
  },
};

const AREA_COLORS = {
  light: {
    mind: { strong: '#1d5fc4', soft: '#e1ecfd' },
    love: { strong: '#be185d', soft: '#fde4ee' },
    desire: { strong: '#9a4d06', soft: '#fdeed3' },
    risk: { strong: '#167047', soft: '#dcf4e6' },
    emotion: { strong: '#7e30c4', soft: '#f1e4fd' },
  },
  dark: {
    mind: { strong: '#8fbaff', soft: '#1c2d50' },
    love: { strong: '#ff9cc0', soft: '#452035' },
    desire: { strong: '#ffc266', soft: '#3f2f17' },
    risk: { strong: '#74dba8', soft: '#17392d' },
    emotion: { strong: '#d3a6ff', soft: '#372353' },
  },
};

/** The tokens of one colour theme in `light` or `dark`. */
export const createTheme = (name, mode) => ({
  name,
  dark: mode === 'dark',
  colors: { ...NEUTRALS[mode], ...OVER_PHOTOS, ...ACCENTS[name][mode] },
  area: AREA_COLORS[mode],
  shadow: { boxShadow: `0px 2px 10px rgba(16, 16, 40, ${mode === 'dark' ? 0.4 : 0.1})` },
});
