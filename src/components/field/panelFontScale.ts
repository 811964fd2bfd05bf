/** Lower than `MAX_FONT_SCALE`, at which the panels would hide most of the map. */
export const MAX_PANEL_FONT_SCALE = 1.25;
