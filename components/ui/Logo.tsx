import Svg, { Circle, Path } from 'react-native-svg';

import { brandColors } from '@/theme';

interface LogoProps {
  size: number;
}

/** The shield, drawn for a navy background. */
export function Logo({ size }: LogoProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" fill="none">
      <Path
        d="M32 4 55 12v19c0 14-9.5 24-23 29C18.5 55 9 45 9 31V12L32 4Z"
        stroke={brandColors.gold}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Path
        d="M19.5 27a18 18 0 0 1 25 0M25 34a10 10 0 0 1 14 0"
        stroke={brandColors.white}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Circle cx={32} cy={42} r={3.6} fill={brandColors.gold} />
    </Svg>
  );
}
