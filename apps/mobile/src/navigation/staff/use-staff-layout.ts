import { useWindowDimensions } from 'react-native';

const MIN_SIDEBAR_WINDOW_WIDTH = 740;
const MIN_SPLIT_WINDOW_WIDTH = 1020;

/** A phone stacks screens; a tablet adds the sidebar and, in landscape, the detail pane. */
export function useStaffLayout(): { hasSidebar: boolean; hasDetailPane: boolean } {
  const { width } = useWindowDimensions();
  return {
    hasSidebar: width >= MIN_SIDEBAR_WINDOW_WIDTH,
    hasDetailPane: width >= MIN_SPLIT_WINDOW_WIDTH,
  };
}
