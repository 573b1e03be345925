import Svg, { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

const BUBBLE_WITH_KEYHOLE =
  'M32 5C16.5 5 5 15.7 5 30c0 7 2.8 13.2 7.6 17.7L9.5 58.5l13-4.9c3 .9 6.2 1.4 9.5 1.4 15.5 0 27-10.7 27-25S47.5 5 32 5Zm0 13a7 7 0 0 1 3.6 13L38 42H26l2.4-11A7 7 0 0 1 32 18Z';

export function Logo({ size }: { size: number }) {
  const { theme } = useUnistyles();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path d={BUBBLE_WITH_KEYHOLE} fill={theme.colors.gold} fillRule="evenodd" />
    </Svg>
  );
}
