export const DEFAULT_WIDTH = 390;
const MIN_PHONE_WIDTH = 320;

export interface Variant {
  colorScheme: 'light' | 'dark';
  /** In points. */
  width: number;
  hasLargeText: boolean;
}

/** Light, dark, and the tightest layout that the app supports. */
export const REVIEW_VARIANTS: [Variant, ...Variant[]] = [
  { colorScheme: 'light', width: DEFAULT_WIDTH, hasLargeText: false },
  { colorScheme: 'dark', width: DEFAULT_WIDTH, hasLargeText: false },
  { colorScheme: 'light', width: MIN_PHONE_WIDTH, hasLargeText: true },
];

export function getVariantSuffix({ colorScheme, width, hasLargeText }: Variant): string {
  return [
    colorScheme === 'dark' ? '-dark' : '',
    width === DEFAULT_WIDTH ? '' : `-${width}`,
    hasLargeText ? '-large' : '',
  ].join('');
}
