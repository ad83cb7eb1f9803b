import { getEffectiveDocumentVersion } from '@relais/contracts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconText, Section, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { QueueItemActions } from '../../offline/queue-item-actions';
import { useCurrentTime } from '../../runtime/use-current-time';
import { ACCEPTED_DOCUMENTS } from './accepted-documents';
import { getDisplayState } from './display-state';
import type { DocumentEntry } from './document-entries';
import { DocumentListRow } from './document-list-row';
import { DocumentVersionSection } from './document-version-section';
import { RejectionBanner } from './rejection-banner';

export function DocumentDetails({ entry }: { entry: DocumentEntry }): ReactElement {
  const { t } = useTranslation('documents');
  const { locale } = useFormats();
  const currentTime = useCurrentTime();
  const { type, latestVersion, queuedItem } = entry;
  const effectiveVersion = getEffectiveDocumentVersion(entry, currentTime);

  return (
    <>
      <Card gap={0} style={{ paddingTop: 3 }}>
        <DocumentListRow entry={entry} />
        {queuedItem ? (
          <QueueItemActions item={queuedItem} />
        ) : (
          <Text color="textSecondary">{t(`detail.${getDisplayState(entry, currentTime)}`)}</Text>
        )}
      </Card>
      {!queuedItem && <RejectionBanner version={latestVersion} />}
      {latestVersion && (
        <DocumentVersionSection title={t('detail.latestVersion')} version={latestVersion} />
      )}
      {effectiveVersion && effectiveVersion.id !== latestVersion?.id && (
        <DocumentVersionSection title={t('detail.effectiveVersion')} version={effectiveVersion} />
      )}
      <Section isCompact title={t('detail.accepted')}>
        <Card>
          {ACCEPTED_DOCUMENTS[type].map((text) => (
            <IconText
              key={text.en}
              variant="body"
              color="text"
              icon={CircleCheck}
              iconColor="success"
              text={text[locale]}
            />
          ))}
        </Card>
      </Section>
      <IconText icon={Lock} text={t('privacy')} />
    </>
  );
}
