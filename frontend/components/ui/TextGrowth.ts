import { createContext } from "react";
import { textGrowth } from "@/constants/theme";

/** The most that the text inside may grow. A bar that never scrolls must leave the page its room. */
export const TextGrowth = createContext<number>(textGrowth.full);
