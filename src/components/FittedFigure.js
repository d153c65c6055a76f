import { memo } from 'react';
import { Text } from './Text';

const MONO_EM = 0.6;
const WIDE_CHARACTER = /[\u2e80-\uffef]/;

const widthInEm = text =>
  [...text].reduce((sum, character) => sum + (WIDE_CHARACTER.test(character) ? 1 : MONO_EM), 0);

/** A large figure on one line, as near to `size` as `width` allows. */
export const FittedFigure = memo(function Figure({ size, width, style, children, ...props }) {
  const fontSize = Math.min(size, Math.floor(width / widthInEm(children)));
  return (
    <Text
      variant="figure"
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: Math.round(size * 1.2) }, style]}
      {...props}
    >
      {children}
    </Text>
  );
});
