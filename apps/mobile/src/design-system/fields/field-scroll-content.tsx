import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { View, type LayoutRectangle, type ScrollView, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../runtime/use-services';

/** Room above an error message for the field that it describes. */
const INVALID_FIELD_CLEARANCE = 140;
const FOCUSED_FIELD_CLEARANCE = 12;

type FieldViews = Record<'invalid' | 'focused', Set<View>>;

const FieldViewsContext = createContext<FieldViews | null>(null);

/** Returns the ref of a view that the enclosing FieldScrollContent reveals while `isActive`. */
export function useScrollTarget(kind: keyof FieldViews, isActive: boolean): RefObject<View | null> {
  const views = use(FieldViewsContext)?.[kind];
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const view = viewRef.current;
    if (!isActive || !view) return undefined;
    views?.add(view);
    return () => void views?.delete(view);
  }, [isActive, views]);
  return viewRef;
}

async function measureTopmostView(
  views: Set<View>,
  content: View | null,
): Promise<LayoutRectangle | undefined> {
  if (!content) return undefined;
  const measureView = (view: View): Promise<LayoutRectangle> =>
    new Promise((resolve) =>
      view.measureLayout(content, (x, y, width, height) => resolve({ x, y, width, height })),
    );
  const layouts = await Promise.all([...views].map(measureView));
  return layouts.sort((left, right) => left.y - right.y)[0];
}

interface FieldScrollContentProps extends Pick<ViewProps, 'style' | 'children'> {
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  /** For a scroll view that the keyboard shrinks: each change reveals the focused field. */
  viewportHeight?: number;
}

/** The only child of a scroll view. It scrolls to the first invalid field after a submission. */
export function FieldScrollContent({
  scrollViewRef,
  viewportHeight,
  ...viewProps
}: FieldScrollContentProps): ReactElement {
  const { submissionCount } = useStore(useServices().formSubmissions);
  const contentRef = useRef<View>(null);
  const [fieldViews] = useState<FieldViews>(() => ({ invalid: new Set(), focused: new Set() }));

  useEffect(() => {
    void measureTopmostView(fieldViews.invalid, contentRef.current).then((layout) => {
      if (!layout) return;
      scrollViewRef.current?.scrollTo({ y: Math.max(layout.y - INVALID_FIELD_CLEARANCE, 0) });
    });
  }, [fieldViews, scrollViewRef, submissionCount]);

  useEffect(() => {
    void measureTopmostView(fieldViews.focused, contentRef.current).then((layout) => {
      if (!layout || !viewportHeight) return;
      const y = layout.y + layout.height + FOCUSED_FIELD_CLEARANCE - viewportHeight;
      scrollViewRef.current?.scrollTo({ y: Math.max(y, 0), animated: false });
    });
  }, [fieldViews, scrollViewRef, viewportHeight]);

  return (
    <FieldViewsContext value={fieldViews}>
      <View ref={contentRef} collapsable={false} {...viewProps} />
    </FieldViewsContext>
  );
}
