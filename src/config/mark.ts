/** Safi's mark: the letter ص over an accountant's double rule. Stroked, with round caps and joins. */
export const MARK = {
  viewBox: '0 0 48 48',
  strokeWidth: 3.5,
  paths: [
    'M18 15V31A7 7 0 0 1 4 31V24',
    'M18 18A6 6 0 0 0 24 24H37A7 7 0 0 0 37 10C31.5 10 28 16 24.5 24',
    'M25.5 31H44',
    'M25.5 38H44',
  ],
};
