import Svg, { Circle, Path } from 'react-native-svg';

import { brandColors } from '@/theme';
import { logoShape } from '@/theme/logoShape';

interface LogoProps {
  size: number;
}

/** The shield, drawn for a navy background. */
export function Logo({ size }: LogoProps) {
  return (
    <Svg width={size} height={size} viewBox={logoShape.viewBox} fill="none">
      <Path
        d={logoShape.shieldPath}
        stroke={brandColors.gold}
        strokeWidth={logoShape.strokeWidth}
        strokeLinejoin="round"
      />
      <Path
        d={logoShape.signalPath}
        stroke={brandColors.white}
        strokeWidth={logoShape.strokeWidth}
        strokeLinecap="round"
      />
      <Circle {...logoShape.dot} fill={brandColors.gold} />
    </Svg>
  );
}
