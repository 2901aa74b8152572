import {
  createContext,
  type RefObject,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import {ScrollView, type ScrollViewProps, View} from 'react-native';

import {clamp} from '@/utils/numbers';

type Reveal = (view: View) => void;

/** Room above a message for the field that it is about. */
const MARGIN_PT = 120;

export const RevealContext = createContext<Reveal | null>(null);

/** A ref that scrolls its view into sight when it appears, inside a `Page`. */
export function useRevealed(shown: boolean): RefObject<View | null> {
  const view = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (shown && view.current) reveal?.(view.current);
  }, [shown, reveal]);
  return view;
}

type Revealing = {
  reveal: Reveal;
  content: RefObject<View | null>;
  scrollProps: ScrollViewProps & {ref: RefObject<ScrollView | null>};
};

/** A new `attempt` reveals again what is already on the page. */
export function useRevealing(attempt?: number): Revealing {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const sight = useRef({top: 0, height: 0});
  const wanted = useRef<View>(null);

  const scrollToWanted = useCallback((): void => {
    const view = wanted.current;
    const {top, height: room} = sight.current;
    // A page that opens with a message has no height until its first layout.
    if (!view || !content.current || room === 0) return;
    wanted.current = null;
    view.measureLayout(content.current, (_x, y, _width, height) => {
      if (y >= top && y + height <= top + room) return;
      scroll.current?.scrollTo({
        y: Math.max(0, y - clamp(room - height, 0, MARGIN_PT)),
      });
    });
  }, []);

  const reveal = useMemo((): Reveal => {
    void attempt;
    return view => {
      // Of several messages at once, the first is the highest.
      wanted.current ??= view;
      requestAnimationFrame(scrollToWanted);
    };
  }, [attempt, scrollToWanted]);

  return {
    reveal,
    content,
    scrollProps: {
      ref: scroll,
      scrollEventThrottle: 100,
      onScroll: ({nativeEvent}) =>
        (sight.current.top = nativeEvent.contentOffset.y),
      onLayout({nativeEvent}) {
        sight.current.height = nativeEvent.layout.height;
        requestAnimationFrame(scrollToWanted);
      },
    },
  };
}
