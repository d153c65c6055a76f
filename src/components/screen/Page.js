import { useCallback, useEffect, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { MARGIN } from '../../contexts/theme/metrics';

const ROOM_FOR_HINT = 44;

// As a flex box, a browser's scroller lays out its whole content twice at every keypress.
const SCROLLER_STYLE = Platform.select({ web: { display: 'block' } });

/** Scrolls, and keeps the field being entered clear of the keypad or keyboard. */
export function Page({ activeInput, children }) {
  const frame = useRef(null);
  const scroller = useRef(null);
  const offset = useRef(0);

  const revealField = useCallback(() => {
    activeInput?.current?.measureInWindow((_x, top, _width, height) =>
      frame.current?.measureInWindow((_left, frameTop, _frameWidth, frameHeight) => {
        const hidden = top + height + ROOM_FOR_HINT - (frameTop + frameHeight);
        const distance = Math.min(hidden, top - frameTop);
        if (distance > 0) scroller.current.scrollTo({ y: offset.current + distance });
      }),
    );
  }, [activeInput]);

  useEffect(revealField, [revealField]);

  return (
    <View ref={frame} style={styles.frame} onLayout={revealField}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => (offset.current = event.nativeEvent.contentOffset.y)}
        style={SCROLLER_STYLE}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { gap: MARGIN, paddingHorizontal: MARGIN, paddingTop: 8, paddingBottom: 24 },
});
