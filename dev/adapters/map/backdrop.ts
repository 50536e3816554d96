import type { CSSProperties } from 'react';

import { projectToWorld, type Camera } from './camera';

const PATTERN_SIZE = 512;
/** From this zoom, the pattern shows yards and roofs in place of fields. */
const MIN_BUILDING_ZOOM = 17;

const FIELDS = `
  <rect width="512" height="512" fill="#45543a"/>
  <path d="M30 0h190l-20 150-170 30Z" fill="#5a6a3f"/>
  <path d="m300 40 180-10 10 170-210 10Z" fill="#3a4a31"/>
  <path d="m40 330 180-20 20 170-190 10Z" fill="#4f603c"/>
  <path d="m310 340 170-20 10 160-160 10Z" fill="#626c45"/>
  <path d="M0 256c140 0 150-24 256-12s130 12 256 12M256 0c0 140-10 170 0 256s0 130 0 256" fill="none" stroke="#5f6368" stroke-width="7"/>`;

const BUILDINGS = `
  <rect width="512" height="512" fill="#45543a"/>
  <path d="M0 498h512M498 0v512" stroke="#5f6368" stroke-width="14"/>
  <g transform="rotate(-8 245 245)">
    <rect x="35" y="35" width="420" height="420" fill="#797770"/>
    <rect x="55" y="55" width="170" height="140" fill="#b4b7ba"/>
    <rect x="250" y="55" width="70" height="100" fill="#99705c"/>
    <rect x="345" y="55" width="90" height="170" fill="#a0a4a8"/>
    <rect x="55" y="220" width="100" height="90" fill="#5a6a3f"/>
    <rect x="180" y="220" width="140" height="120" fill="#a0a4a8"/>
    <rect x="55" y="335" width="100" height="100" fill="#99705c"/>
    <rect x="180" y="365" width="140" height="70" fill="#5a6a3f"/>
    <rect x="345" y="250" width="90" height="185" fill="#b4b7ba"/>
  </g>`;

/** A drawn pattern that moves and scales with the camera. It shows no real terrain. */
export function getBackdropStyle({ center, zoom }: Camera): CSSProperties {
  const size = PATTERN_SIZE * 2 ** (zoom % 1);
  const { x, y } = projectToWorld(center, zoom);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512">${zoom >= MIN_BUILDING_ZOOM ? BUILDINGS : FIELDS}</svg>`;
  return {
    backgroundColor: '#45543a',
    backgroundImage: `url("data:image/svg+xml,${encodeURIComponent(svg)}")`,
    backgroundSize: `${size}px ${size}px`,
    backgroundPosition: `calc(50% + ${-x % size}px) calc(50% + ${-y % size}px)`,
  };
}
