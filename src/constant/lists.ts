/** Points of a list rendered beyond the screen. FlashList's default more than doubles the rows. */
export const LIST_DRAW_DISTANCE = 80;
