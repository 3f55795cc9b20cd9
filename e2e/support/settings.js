export const API_PORT = 3107;
export const PREVIEW_PORT = 8107;

/** The server and every browser start at this time, so tests can name dates. */
export const START_TIME = new Date('2027-03-01T12:00:00Z');
