export const FONTS = {
  serif: 'IBMPlexSerif-SemiBold',
  sans: 'IBMPlexSans-Regular',
  sansStrong: 'IBMPlexSans-SemiBold',
  mono: 'IBMPlexMono-Medium',
};

export const MARGIN = 16;
export const GAP = 8;
export const RADIUS = 2;
export const TARGET = 48;
export const MAIN_TARGET = 56;
export const PAGE_WIDTH = 560;

/** Bars that never scroll follow large text only this far, or they would fill the screen. */
export const BAR_FONT_SCALE = 1.3;
