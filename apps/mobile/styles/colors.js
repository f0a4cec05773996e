const sharedColors = {
  primary: '#F7BA53',
  primaryGradient: ['#F7BA53', '#F7A053'],
  balanceGradient: ['#FACB6B', '#F7A053'],
  onPrimary: '#3A2410',
  primaryOverlay: '#FFFFFF8C',
  backdrop: '#24170D',
  mediaBackground: '#120D09',
  mediaOverlay: '#120D0999',
  onMedia: '#FFFFFF',
  recording: '#F0483E',
  // Scanners need dark modules on a light ground in both themes.
  qrForeground: '#33261C',
  qrBackground: '#FFFFFF',
  switchThumb: '#FFFFFF',
};

export const lightColors = {
  ...sharedColors,
  background: '#FEDFCE',
  backgroundGradient: ['#FEDFCE', '#FFF5E8'],
  surface: '#FFFFFF',
  surfaceDimmed: '#FFFAF3',
  surfaceMuted: '#F7EEE6',
  divider: '#F0E4D8',
  controlBorder: '#E6D5C4',
  outline: '#9C8877',
  text: '#33261C',
  textMuted: '#6B5A4C',
  link: '#94490A',
  primaryTint: '#FFF0D9',
  primaryEdge: '#F3D3A2',
  inverseSurface: '#33261C',
  onInverse: '#FFF6EE',
  inverseLink: '#F7BA53',
  deposit: '#16703C',
  depositTint: '#D9F5E2',
  depositEdge: '#A5D2B5',
  fee: '#B3261E',
  feeTint: '#FEE2E0',
  feeEdge: '#EBB3AF',
  redemption: '#5B3FB8',
  redemptionTint: '#ECE6FF',
  shadow: '#94490A1A',
};

export const darkColors = {
  ...sharedColors,
  background: '#2D1B0E',
  backgroundGradient: ['#2D1B0E', '#1A130E'],
  backdrop: '#000000',
  surface: '#33261D',
  surfaceDimmed: '#291E16',
  surfaceMuted: '#40312A',
  divider: '#46372C',
  controlBorder: '#5C493B',
  outline: '#8F7D6D',
  text: '#FFF6EE',
  textMuted: '#C9B8A8',
  link: '#F7BA53',
  primaryTint: '#47321A',
  primaryEdge: '#684A24',
  inverseSurface: '#FFF6EE',
  onInverse: '#33261C',
  inverseLink: '#94490A',
  deposit: '#7FDDA0',
  depositTint: '#1F3A2A',
  depositEdge: '#386349',
  fee: '#FF9E96',
  feeTint: '#482422',
  feeEdge: '#76433F',
  redemption: '#C3B1FF',
  redemptionTint: '#352B52',
  shadow: '#00000040',
};

/** Avatar backgrounds, keyed by `Child.color`. */
export const childColors = {
  peach: '#FFDDBF',
  sky: '#CFE6FF',
  lilac: '#F0D5F7',
  mint: '#CDF0DA',
  lemon: '#FFF0A8',
  rose: '#FFD3DC',
};

export const jarColors = {
  outline: '#6B411E',
  glass: '#FFF1D9',
  highlight: '#FFFFFF',
  slot: '#FACB6B',
  coin: '#FFD44D',
  coinEdge: '#C77E0F',
  coinStar: '#E0940F',
};

/** Colour token names, keyed by `Entry.kind`. */
export const entryKindColors = {
  deposit: { color: 'deposit', tint: 'depositTint', edge: 'depositEdge' },
  fee: { color: 'fee', tint: 'feeTint', edge: 'feeEdge' },
  redemption: { color: 'redemption', tint: 'redemptionTint' },
  correction: { color: 'link', tint: 'primaryTint' },
};
