import { spacing } from "core/theme";

export const AVATAR_SIZE = 40;

/** From the left edge of the screen to the text of a message. */
export const TEXT_INDENT = spacing.gutter + AVATAR_SIZE + spacing.lg;
