import { View } from 'react-native';
import Svg from 'react-native-svg';
import { SIGNATURE_VIEW_BOX, type Signature } from '../../../domain';
import { SignaturePath } from './SignaturePath';

const { width, height } = SIGNATURE_VIEW_BOX;

/** Takes its parent's width. */
export function SignatureImage({ signature }: { signature: Signature }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Signature of ${signature.signerName}`}
      className="w-full overflow-hidden rounded-thumbnail bg-paper"
      style={{ aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <SignaturePath strokesSvg={signature.strokesSvg} strokeWidth={7} />
      </Svg>
    </View>
  );
}
