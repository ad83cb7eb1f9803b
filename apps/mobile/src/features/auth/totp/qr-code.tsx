import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

const DISPLAY_SIZE = 200;
const QUIET_ZONE_MODULE_COUNT = 4;

/** Black on white in both colour schemes: some scanners cannot read an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { data: rows, size } = encode(text, { border: QUIET_ZONE_MODULE_COUNT });
  const pathData = rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={DISPLAY_SIZE} height={DISPLAY_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill="white" />
        <Path d={pathData} fill="black" />
      </Svg>
    </View>
  );
}
