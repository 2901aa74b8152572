import {
  createContext,
  type RefObject,
  useContext,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import {ScrollView, type ScrollViewProps, View} from 'react-native';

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

  const reveal = useMemo((): Reveal => {
    void attempt;
    return view => {
      // Of several messages at once, the first is the highest.
      if (wanted.current) return;
      wanted.current = view;
      requestAnimationFrame(() => {
        wanted.current = null;
        if (!content.current) return;
        view.measureLayout(content.current, (_x, y, _width, height) => {
          const {top, height: room} = sight.current;
          if (y >= top && y + height <= top + room) return;
          scroll.current?.scrollTo({
            y: Math.max(0, y - Math.min(MARGIN_PT, room - height)),
          });
        });
      });
    };
  }, [attempt]);

  return {
    reveal,
    content,
    scrollProps: {
      ref: scroll,
      scrollEventThrottle: 100,
      onScroll: ({nativeEvent}) =>
        (sight.current.top = nativeEvent.contentOffset.y),
      onLayout: ({nativeEvent}) =>
        (sight.current.height = nativeEvent.layout.height),
    },
  };
}
