export const TEAM_SCREENS = {};
