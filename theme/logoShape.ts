/** The shield in a 64 by 64 view box. The app icons are generated from it. */
export const logoShape = {
  viewBox: '0 0 64 64',
  strokeWidth: 3.5,
  shieldPath: 'M32 4 55 12v19c0 14-9.5 24-23 29C18.5 55 9 45 9 31V12L32 4Z',
  signalPath: 'M19.5 27a18 18 0 0 1 25 0M25 34a10 10 0 0 1 14 0',
  dot: { cx: 32, cy: 42, r: 3.6 },
};
