import { CONTENT_TYPES, MAX_DOCUMENT_PAGE_COUNT } from '@relais/contracts';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, IconTile, Row, Text, Touchable, useTheme } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { useServices } from '../../../runtime/use-services';
import type { LocalFile } from '../../../services/file-services';
import type { CapturedPage } from '../captured-pages';
import { PageThumbnail, THUMBNAIL_STYLE } from '../page-thumbnail';
import type { PageCapture } from '../use-page-capture';
import { CropEditor } from './crop-editor';

const EDITOR_HEIGHT = 364;

function ImportedFile({ file }: { file: LocalFile }): ReactElement {
  const { PdfView } = useServices();
  const { formatFileSize } = useFormats();
  const [hasPreview, setHasPreview] = useState(file.contentType === CONTENT_TYPES.pdf);
  return (
    <Column isFlexible gap={8} padding={16} justify="center">
      {hasPreview ? (
        <PdfView uri={file.uri} onError={() => setHasPreview(false)} />
      ) : (
        <Row justify="center">
          <IconTile icon={FileText} size="large" />
        </Row>
      )}
      <Text variant="labelStrong" align="center" numberOfLines={2}>
        {file.fileName} · {formatFileSize(file.sizeBytes)}
      </Text>
    </Column>
  );
}

/** The page switcher, and the selected page beside it. */
export function PageEditor({
  capture,
  page,
}: {
  capture: PageCapture;
  page: CapturedPage;
}): ReactElement {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  const { pages, pageIndex } = capture;
  return (
    <Row
      fill="surfaceMuted"
      radius="heroCard"
      align="stretch"
      style={{ height: EDITOR_HEIGHT, paddingLeft: 16 }}
    >
      <Column gap={12} justify="center">
        {pages.map((listedPage, index) => (
          <PageThumbnail
            key={index}
            page={listedPage}
            pageIndex={index}
            isSelected={index === pageIndex}
            onPress={() => capture.openReview(index)}
          />
        ))}
        {pages.length < MAX_DOCUMENT_PAGE_COUNT && (
          <Touchable
            aria-label={t('review.addPage')}
            onPress={() => capture.openCamera(pages.length)}
            style={[
              THUMBNAIL_STYLE,
              { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textSecondary },
            ]}
          >
            <Icon icon={Plus} />
          </Touchable>
        )}
      </Column>
      {page.kind === 'image' ? (
        <CropEditor page={page} onChange={capture.updatePage} />
      ) : (
        <ImportedFile key={page.uri} file={page} />
      )}
    </Row>
  );
}
