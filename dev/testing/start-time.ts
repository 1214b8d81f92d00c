/** When tests start by default: Wednesday, 13 January 2027, 10:00 in Istanbul. */
export const START_TIME = '2027-01-13T10:00:00+03:00';
