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

/** Text that cannot scroll or wrap follows large text only this far, or it would be cut off. */
export const BAR_FONT_SCALE = 1.3;
