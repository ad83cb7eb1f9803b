import {
  capitalizeText,
  MAX_DESIRED_JOB_COUNT,
  MAX_DESIRED_JOB_LENGTH,
  normalizeSearchText,
} from '@relais/contracts';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Column,
  FilterChip,
  ListRow,
  Row,
  Section,
  TextField,
} from '../../design-system';
import { JOB_SUGGESTIONS } from './job-suggestions';

const MAX_SUGGESTION_COUNT = 12;

function JobSearch({
  selectedJobs,
  onSelect,
}: {
  selectedJobs: string[];
  onSelect: (job: string) => void;
}): ReactElement {
  const { t } = useTranslation('profile');
  const [text, setText] = useState('');
  const searchText = normalizeSearchText(text);
  const matches = JOB_SUGGESTIONS.filter((job) => normalizeSearchText(job).includes(searchText));
  const isCustomJob =
    searchText !== '' && !matches.some((job) => normalizeSearchText(job) === searchText);
  const selectedKeys = selectedJobs.map(normalizeSearchText);
  const jobs = [
    ...matches.slice(0, MAX_SUGGESTION_COUNT),
    ...(isCustomJob ? [capitalizeText(text.trim())] : []),
  ].filter((job) => !selectedKeys.includes(normalizeSearchText(job)));

  return (
    <>
      <TextField
        label={t('jobs.searchLabel')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_DESIRED_JOB_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => searchText && jobs[0] && onSelect(jobs[0])}
      />
      <Column>
        {jobs.map((job) => (
          <ListRow key={job} title={job} actionIcon={Plus} onPress={() => onSelect(job)} />
        ))}
      </Column>
    </>
  );
}

export function DesiredJobsField({
  value,
  onChange,
}: {
  value: string[];
  onChange: (jobs: string[]) => void;
}): ReactElement {
  const { t } = useTranslation('profile');
  const [isAdding, setIsAdding] = useState(false);

  function addJob(job: string): void {
    setIsAdding(false);
    onChange([...value, job]);
  }

  return (
    <Section
      isCompact
      title={t('jobs.title')}
      accessory={t('jobs.count', { jobCount: value.length, limit: MAX_DESIRED_JOB_COUNT })}
    >
      <Row gap={8} isWrapping>
        {value.map((job) => (
          <FilterChip
            key={job}
            label={job}
            accessibilityLabel={t('jobs.remove', { job })}
            isSelected
            trailingIcon={X}
            onPress={() => onChange(value.filter((otherJob) => otherJob !== job))}
          />
        ))}
        {value.length < MAX_DESIRED_JOB_COUNT && (
          <FilterChip icon={Plus} label={t('jobs.add')} onPress={() => setIsAdding(true)} />
        )}
      </Row>
      <BottomSheet
        isOpen={isAdding}
        isFullHeight
        title={t('jobs.add')}
        onClose={() => setIsAdding(false)}
      >
        <JobSearch selectedJobs={value} onSelect={addJob} />
      </BottomSheet>
    </Section>
  );
}
