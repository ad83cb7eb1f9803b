import { CONTENT_TYPES } from '@relais/contracts';
import { useMutation } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import {
  Button,
  ErrorBanner,
  HeroCard,
  IconText,
  ListSkeleton,
  QueryFallback,
  Screen,
  ScreenScrollView,
  StaleDataNotice,
  Text,
  useToasts,
} from '../../design-system';
import { navigateBack } from '../../navigation/navigate-back';
import { useQueuedItems } from '../../offline/use-upload-queue';
import { useServices } from '../../runtime/use-services';
import { usePageCapture } from '../capture/use-page-capture';
import { CvBuilderLink } from '../cv-builder/cv-builder-link';
import { CvCapture } from './cv-capture';
import { CvThumbnail } from './cv-thumbnail';
import { CurrentCvCard, PreviousCvs } from './cv-versions';
import { QueuedCvCard } from './queued-cv-card';
import { useEnqueueCv } from './use-enqueue-cv';

function useReturnToOffer(canApply: boolean): void {
  const { t } = useTranslation('cvs');
  const { showSuccess } = useToasts();
  const isFocused = useIsFocused();
  const returnToOffer = useEffectEvent(() => {
    showSuccess(t('saved'));
    navigateBack();
  });
  useEffect(() => {
    if (canApply && isFocused) returnToOffer();
  }, [canApply, isFocused]);
}

function MissingCvCard({ offerId }: { offerId?: string }): ReactElement {
  const { t } = useTranslation(['cvs', 'cvBuilder']);
  return (
    <HeroCard style={{ alignItems: 'center', paddingVertical: 24 }}>
      <CvThumbnail width={104} />
      <Text
        role="heading"
        variant="titleMedium"
        color="onBrand"
        align="center"
        style={{ marginTop: 8 }}
      >
        {t('emptyTitle')}
      </Text>
      <Text color="onBrandSecondary" align="center">
        {t(offerId ? 'requiredMessage' : 'emptyMessage')}
      </Text>
      <Button
        variant="accent"
        icon={FilePenLine}
        label={t('cvBuilder:create')}
        onPress={() => router.push({ pathname: '/cv-builder', params: { offerId } })}
      />
    </HeroCard>
  );
}

/** With the route parameter `offerId`, it returns to the offer as soon as the server has a CV. */
export function CvScreen(): ReactElement {
  const { t } = useTranslation('cvs');
  const { offerId } = useLocalSearchParams<{ offerId?: string }>();
  const { filePicker } = useServices();
  const enqueueCv = useEnqueueCv();
  const capture = usePageCapture('cv');
  const queuedItems = useQueuedItems('createCv');
  const cvsQuery = useApiQuery('listCvs');
  const [currentCv, ...previousCvs] = cvsQuery.data?.items ?? [];
  const cvImport = useMutation({
    async mutationFn() {
      const files = await filePicker.pickFiles({
        contentTypes: [CONTENT_TYPES.pdf, CONTENT_TYPES.docx],
      });
      if (files.length > 0) await enqueueCv(files);
    },
  });
  useReturnToOffer(!!offerId && !!currentCv);

  if (capture.step !== 'closed') return <CvCapture capture={capture} />;

  const footer = (
    <>
      <ErrorBanner error={cvImport.error} />
      <Button
        icon={Upload}
        label={t(currentCv ? 'importNew' : 'importFirst')}
        isLoading={cvImport.isPending}
        onPress={cvImport.mutate}
      />
      <Button
        variant="text"
        icon={Camera}
        label={t('photographPages')}
        onPress={() => capture.openCamera(0)}
      />
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <StaleDataNotice query={cvsQuery} />
      <ScreenScrollView onRefresh={cvsQuery.refetch}>
        {queuedItems
          .filter(({ id }) => id !== currentCv?.id)
          .map((item) => (
            <QueuedCvCard key={item.id} item={item} />
          ))}
        {!cvsQuery.data && (
          <QueryFallback
            query={cvsQuery}
            skeleton={<ListSkeleton heroHeight={208} rowCount={3} />}
          />
        )}
        {cvsQuery.data && !currentCv && <MissingCvCard offerId={offerId} />}
        {currentCv && <CurrentCvCard cv={currentCv} />}
        {currentCv && <Text color="textSecondary">{t('usage')}</Text>}
        {currentCv && <CvBuilderLink />}
        {previousCvs.length > 0 && <PreviousCvs cvs={previousCvs} />}
        <IconText text={t('formats')} />
      </ScreenScrollView>
    </Screen>
  );
}
