/** The mark, as SVG paths in a square of 100: a crested lark whose wing is a tick. */
export const lark = {
  body: 'M8 36C17 43 29 46 41 43C45 42 47 39 48 35C49 31 51 28 53 26C49 24 46 20 45 15C51 19 55 19 59 20C57 18 56 15 56 12C60 17 65 19 70 21C77 24 81 30 81 38C81 42 80 45 80 50C80 69 67 82 50 82C34 82 24 72 19 58C17 52 11 46 8 36Z',
  beak: 'M79 31L94 35L80 41Z',
  wing: 'M36 60L46 69L64 51',
  eye: 'M66 33a3 3 0 1 0 6 0a3 3 0 1 0 -6 0Z',
  openBeak: 'M77 29L93 25L82 35L93 42L79 42Z',
  smilingEye: 'M65 34Q69 28 73 34',
};
