import { Path } from 'react-native-svg';
import { colors } from '@/src/theme/colors';

interface SignaturePathProps {
  strokesSvg: string;
  /** In the units of `SIGNATURE_VIEW_BOX`. */
  strokeWidth: number;
}

export function SignaturePath({ strokesSvg, strokeWidth }: SignaturePathProps) {
  return (
    <Path
      d={strokesSvg}
      fill="none"
      stroke={colors.ink}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
