import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../styles/theme';

export function AppleLogo({ size }) {
  const { logo } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path
        fill={logo.apple}
        d="M24 15c-3-2.2-6.2-3-9.2-2.3C9.4 14 6.5 18.8 6.5 25c0 9.4 6 20 12 20 2.3 0 3.4-1.2 5.5-1.2s3.2 1.2 5.5 1.2c6 0 12-10.6 12-20 0-6.2-2.9-11-8.3-12.3-3-.7-6.2.1-9.2 2.3z"
      />
      <Path fill={logo.leaf} d="M24.5 12.5C24 6.5 28 2.5 34 2.5c.5 6-3.5 10-9.5 10z" />
    </Svg>
  );
}
