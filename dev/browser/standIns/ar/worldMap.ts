/** The whole content of a map file. Any other content is unreadable, as a damaged map is on the phone. */
export const SIMULATED_WORLD_MAP = 'Hearthpin simulated room, version 1';
