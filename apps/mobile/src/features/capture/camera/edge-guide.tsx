import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  Icon,
  IconButton,
  Row,
  SCREEN_MARGIN,
  Text,
  useTheme,
} from '../../../design-system';
import type { Size } from '../../../services/capture-services';
import { CORNERS, type GuideFormat } from '../crop-geometry';

export function EdgeGuide({ size }: { size: Size }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
      <View style={size}>
        {Object.entries(CORNERS).map(([corner, { horizontalEdge, verticalEdge }], index) => (
          <View
            key={corner}
            style={[
              styles.corner,
              { [horizontalEdge]: 0, [verticalEdge]: 0 },
              { borderColor: colors.accent, transform: [{ rotate: `${index * 90}deg` }] },
            ]}
          />
        ))}
      </View>
    </Column>
  );
}

interface GuideHintProps {
  format: GuideFormat;
  onChangeFormat: (format: GuideFormat) => void;
}

export function GuideHint({ format, onChangeFormat }: GuideHintProps): ReactElement {
  const { t } = useTranslation('capture', { keyPrefix: 'camera' });
  const otherFormat = format === 'card' ? 'page' : 'card';
  return (
    <Row gap={8} justify="center" style={styles.hint}>
      <Icon icon={ScanLine} color="accent" size={20} />
      <Text variant="bodyStrong">{t(`hint.${format}`)}</Text>
      <IconButton
        icon={otherFormat === 'card' ? CreditCard : FileText}
        label={t(`switchFormat.${otherFormat}`)}
        onPress={() => onChangeFormat(otherFormat)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: 16,
  },
  hint: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
