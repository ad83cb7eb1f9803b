export type ColorScheme = 'light' | 'dark';
type ColorPair = readonly [light: string, dark: string];

/** The tokens that follow the brand colour, as drawn for the default brand. */
export const BRAND_COLORS = {
  brand: ['#0F3D33', '#17463B'],
  brandElevated: ['#23564A', '#275C4F'],
  brandSubtle: ['#E2EEE6', '#1C362F'],
  brandText: ['#125443', '#9FDCC2'],
  onBrandSecondary: ['#BFD8CD', '#C6DED3'],
  chartBar: ['#6F9C8A', '#56826F'],
  illustrationDark: ['#0F3D33', '#2A705C'],
  illustrationMedium: ['#2F7A64', '#62B497'],
  illustrationLight: ['#A9D6BF', '#A9D6BF'],
} as const satisfies Record<string, ColorPair>;

export const FIXED_COLORS = {
  background: ['#F8F5EE', '#0C1513'],
  surface: ['#FFFFFF', '#16221F'],
  surfaceMuted: ['#EFEBE1', '#22312D'],
  border: ['#E5E0D4', '#2B3B36'],
  borderStrong: ['#7F8983', '#72857E'],
  text: ['#11231E', '#F4F1E8'],
  textSecondary: ['#52615B', '#A9B8B1'],
  onBrand: ['#FFFFFF', '#FFFFFF'],
  onPrimary: ['#FFFFFF', '#11231E'],
  accent: ['#FFD449', '#FFD449'],
  onAccent: ['#11231E', '#11231E'],
  onDanger: ['#FFFFFF', '#16221F'],
  scrim: ['#08120F99', '#08120F99'],
  transparent: ['transparent', 'transparent'],

  neutral: ['#4A5853', '#BDC9C3'],
  neutralSubtle: ['#EDEAE2', '#283531'],
  info: ['#1D539B', '#9CC5FA'],
  infoSubtle: ['#E3EDFB', '#172C45'],
  success: ['#14633C', '#86DDA9'],
  successSubtle: ['#DFF3E4', '#153524'],
  warning: ['#8F4300', '#FFBC7D'],
  warningSubtle: ['#FFE9D2', '#3C2712'],
  danger: ['#B0261C', '#FFA69C'],
  dangerSubtle: ['#FDE6E2', '#41201D'],
  accentText: ['#574300', '#FFD449'],
  accentSubtle: ['#FFF2C2', '#2F331F'],

  logistics: ['#7A4E00', '#F5CD7A'],
  logisticsSubtle: ['#FBEBC4', '#382D14'],
  industry: ['#24527A', '#A3CBEE'],
  industrySubtle: ['#DDEAF5', '#1A2E3F'],
  construction: ['#983B12', '#FFB593'],
  constructionSubtle: ['#FDE2D2', '#3F2519'],
  hospitality: ['#9A2A45', '#F9AABB'],
  hospitalitySubtle: ['#FBE1E5', '#3E1F28'],
  transport: ['#0D5C63', '#8CD9DD'],
  transportSubtle: ['#D7EFEE', '#133336'],
  retail: ['#4C5F0E', '#C8DE86'],
  retailSubtle: ['#E9F1CD', '#293115'],
  healthcare: ['#16623F', '#92DDB4'],
  healthcareSubtle: ['#DAF1E2', '#163426'],
  office: ['#5A4C3D', '#DBCCB8'],
  officeSubtle: ['#EEE6DA', '#312B23'],
} as const satisfies Record<string, ColorPair>;

export type ColorName = keyof typeof BRAND_COLORS | keyof typeof FIXED_COLORS | 'primary';

/** The eight sector tints, also used for avatars. */
export const TINTS = [
  'logistics',
  'industry',
  'construction',
  'hospitality',
  'transport',
  'retail',
  'healthcare',
  'office',
] as const;

/** A foreground colour with the fill on which it has enough contrast. */
export type Tone =
  | 'neutral'
  | 'info'
  | 'success'
  | 'warning'
  | 'danger'
  | 'accent'
  | 'brand'
  | (typeof TINTS)[number];

export function getToneColors(tone: Tone): { foreground: ColorName; fill: ColorName } {
  return {
    foreground: tone === 'accent' || tone === 'brand' ? `${tone}Text` : tone,
    fill: `${tone}Subtle`,
  };
}
