import {useIsNarrow} from '../../hooks/useIsNarrow';

// The narrowest window that holds three labeled tiles at the default font scale.
const THREE_COLUMN_MIN_WIDTH = 320;

/** Whether the system font is too large for three tiles in a row. */
export const useIsLargeText = () => useIsNarrow(THREE_COLUMN_MIN_WIDTH);
