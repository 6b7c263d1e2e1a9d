import { MAX_TOPIC_COUNT, TOPICS } from '@focus-buddy-do/functions/domain/profiles';
import { useState } from 'react';
import { ChipGroup } from '../../ui/ChipGroup';
import { FieldError } from '../../ui/FieldError';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextField } from '../../ui/TextField';
import { TopicChip } from '../common/TopicChip';
import { AvatarField } from './AvatarField';
import { TimezoneField } from './TimezoneField';

function TopicsField({ topics, onChange }) {
  const [isOverLimit, setIsOverLimit] = useState(false);

  function toggleTopic(topic) {
    const newTopics = topics.includes(topic)
      ? topics.filter((other) => other !== topic)
      : [...topics, topic];
    setIsOverLimit(newTopics.length > MAX_TOPIC_COUNT);
    if (newTopics.length <= MAX_TOPIC_COUNT) onChange(newTopics);
  }

  return (
    <>
      <SectionHeader title={`Focus topics · ${topics.length} of ${MAX_TOPIC_COUNT}`} />
      <ChipGroup>
        {TOPICS.map((topic) => (
          <TopicChip
            key={topic}
            topic={topic}
            isSelected={topics.includes(topic)}
            onPress={() => toggleTopic(topic)}
          />
        ))}
      </ChipGroup>
      <FieldError message={isOverLimit && `Choose up to ${MAX_TOPIC_COUNT} topics`} />
    </>
  );
}

/** The fields of a useForm over newProfileSchema. */
export function ProfileFields({ form }) {
  const { values, errors, setFieldValue } = form;
  return (
    <>
      <AvatarField
        person={values}
        onChange={(avatarUrl) => setFieldValue('avatarUrl', avatarUrl)}
      />
      <TextField
        label="Display name"
        value={values.displayName}
        error={errors.displayName}
        onChangeText={(displayName) => setFieldValue('displayName', displayName)}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
      <TopicsField topics={values.topics} onChange={(topics) => setFieldValue('topics', topics)} />
      <TimezoneField
        timezone={values.timezone}
        error={errors.timezone}
        onChange={(timezone) => setFieldValue('timezone', timezone)}
      />
    </>
  );
}
