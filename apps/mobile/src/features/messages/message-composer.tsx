import { MAX_MESSAGE_LENGTH } from '@relais/contracts';
import { useMutation } from '@tanstack/react-query';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import {
  Column,
  ErrorBanner,
  FieldErrorMessage,
  IconButton,
  MIN_TARGET_SIZE,
  RADII,
  Row,
  TEXT_VARIANTS,
  UnsavedChangesGuard,
  useTheme,
} from '../../design-system';
import { useErrorTexts } from '../../i18n/use-error-texts';
import type { LocalFile } from '../../services/file-services';
import { AttachmentButton } from './attachment-button';
import { AttachmentSummary } from './attachment-summary';

export interface MessageDraft {
  text: string | undefined;
  uploads: { purpose: 'attachment'; files: LocalFile[] };
}

interface MessageComposerProps {
  /** Each new value is inserted before the text being written. */
  prefix?: string;
  /** Asks before navigation removes the screen with a draft. A tab keeps its draft instead. */
  guardsDraft?: boolean;
  /** Resolves once the message is queued; only then is the draft cleared. */
  onSend: (draft: MessageDraft) => Promise<unknown>;
}

export function MessageComposer({
  prefix = '',
  guardsDraft,
  onSend,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation('messages');
  const { translateErrorCode } = useErrorTexts();
  const { colors, colorScheme } = useTheme();
  const [text, setText] = useState('');
  const [file, setFile] = useState<LocalFile | null>(null);
  const [insertedPrefix, setInsertedPrefix] = useState('');
  if (prefix !== insertedPrefix) {
    setInsertedPrefix(prefix);
    setText(prefix + text.replace(insertedPrefix, ''));
  }

  const sending = useMutation({
    mutationFn: () =>
      onSend({
        text: text.trim() || undefined,
        uploads: { purpose: 'attachment', files: file ? [file] : [] },
      }),
    onSuccess() {
      setText('');
      setFile(null);
    },
  });
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  const hasDraft = text.trim() !== '' || file !== null;
  const canSend = hasDraft && !isTooLong;

  return (
    <Column gap={8} style={styles.composer}>
      {guardsDraft && <UnsavedChangesGuard hasUnsavedChanges={hasDraft} />}
      <ErrorBanner error={sending.error} />
      {isTooLong && (
        <FieldErrorMessage
          message={translateErrorCode('too_long', { limit: MAX_MESSAGE_LENGTH })}
        />
      )}
      {file && (
        <Row gap={8} justify="space-between">
          <AttachmentSummary file={file} />
          <IconButton
            variant="plain"
            icon={X}
            label={t('removeAttachment')}
            onPress={() => setFile(null)}
          />
        </Row>
      )}
      <Row gap={8} align="flex-end">
        <AttachmentButton onAttach={setFile} />
        <TextInput
          multiline
          aria-label={t('inputLabel')}
          placeholder={t('inputLabel')}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={1.4}
          value={text}
          onChangeText={setText}
          // An emptied multiline input keeps its previous height unless one is set.
          style={[
            styles.input,
            text === '' && styles.emptyInput,
            { color: colors.text, borderColor: colors.borderStrong },
          ]}
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t('send')}
          isDisabled={!canSend}
          isLoading={sending.isPending}
          onPress={sending.mutate}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: 12, paddingVertical: 8 },
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 136,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
    borderWidth: 1,
    borderRadius: RADII.heroCard,
  },
  emptyInput: { height: MIN_TARGET_SIZE },
});
