/** The `scrollEventThrottle` of a view that follows its scroll offset: one frame at 60 Hz. */
export const SCROLL_EVENT_INTERVAL_MS = 16;
