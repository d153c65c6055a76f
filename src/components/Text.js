import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { BAR_FONT_SCALE, FONTS } from '../contexts/theme/metrics';
import { themedStyles } from '../contexts/theme/ThemeContext';

const variants = StyleSheet.create({
  title: { fontFamily: FONTS.serif, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: FONTS.sansStrong, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: FONTS.mono, fontSize: 15, lineHeight: 21 },
  smallFigure: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 18 },
  largeFigure: { fontFamily: FONTS.mono, fontSize: 22, lineHeight: 29 },
});

const useTones = themedStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([tone, color]) => [tone, { color, flexShrink: 1 }]),
  ),
);

/** `tone` names a colour of the palette. `inBar` is for text in a bar that never scrolls. */
export const Text = memo(function StyledText({
  variant = 'body',
  tone = 'ink',
  inBar = false,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={inBar ? BAR_FONT_SCALE : undefined}
      style={[variants[variant], useTones()[tone], style]}
      {...props}
    />
  );
});
