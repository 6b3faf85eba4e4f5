import { createContext } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Covers the spot of a press for a moment. */
export const TapShieldContext = createContext<((press: GestureResponderEvent) => void) | null>(null);

/** Whether this is the screen that the user is looking at. A sheet always is. */
export const ScreenFocusContext = createContext(true);

/** Tells the screen's banner when some data on show was fetched. Returns the function that takes it back. */
export const DataTimeContext = createContext<((fetchedAt: number) => () => void) | null>(null);

/** Tells the app that a sheet is over it. Returns the function that takes it back. */
export const SheetContext = createContext<(() => () => void) | null>(null);
