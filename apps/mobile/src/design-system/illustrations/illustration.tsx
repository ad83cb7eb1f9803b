import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useTheme, type Theme } from '../theme/theme';
import { ILLUSTRATION_SOURCES } from './illustration-sources';

export type IllustrationName = keyof typeof ILLUSTRATION_SOURCES;

/** These are drawn on the brand colour, and so look the same in both themes. */
const ON_BRAND_NAMES: IllustrationName[] = ['welcome', 'success'];

function applyTheme(source: string, { colors, colorScheme }: Theme): string {
  const themedSource = source
    .replaceAll('#0F3D33', colors.illustrationDark)
    .replaceAll('#2F7A64', colors.illustrationMedium)
    .replaceAll('#A9D6BF', colors.illustrationLight);
  return colorScheme === 'dark'
    ? themedSource.replace(/fill-opacity="\.\d+"/, 'fill-opacity=".12"')
    : themedSource;
}

export function Illustration({
  name,
  width = 240,
  height = 200,
}: {
  name: IllustrationName;
  width?: number;
  height?: number;
}): ReactElement {
  const theme = useTheme();
  const source = ILLUSTRATION_SOURCES[name];
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <SvgXml
        xml={ON_BRAND_NAMES.includes(name) ? source : applyTheme(source, theme)}
        width={width}
        height={height}
      />
    </View>
  );
}
