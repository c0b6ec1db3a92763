import { createContext } from "react";

/** True inside a tab's root screen, which shows the logo in place of Back and sits above the tab bar. */
export const IsTabContext = createContext(false);
