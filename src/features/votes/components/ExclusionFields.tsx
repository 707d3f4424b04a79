import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FormTextField } from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import {
  IconButton,
  ListRow,
  QueryView,
  RowGroup,
  SearchField,
  Section,
  Skeleton,
  Text,
} from '../../../shared/ui';
import { useOwnerSuggestions } from '../queries';
import type { VoteFormValues } from '../voteForm';

export function ExclusionFields({
  control,
}: {
  control: Control<VoteFormValues>;
}) {
  const { t } = useTranslation('votes');
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'exclusions',
  });
  const [search, setSearch] = useState('');
  const suggestions = useOwnerSuggestions(search);

  function excludeOwner(ownerId: string, ownerName: string) {
    if (!fields.some(field => field.ownerId === ownerId)) {
      append({ ownerId, ownerName, reason: '' });
    }
    setSearch('');
  }

  return (
    <Section title={t('form.exclusions')}>
      <Text variant="secondary">{t('form.exclusionsHint')}</Text>
      {fields.map((field, index) => (
        <View key={field.id} className="flex-row items-end gap-1">
          <View className="flex-1">
            <FormTextField
              control={control}
              name={`exclusions.${index}.reason`}
              label={t('form.exclusionReason', { name: field.ownerName })}
            />
          </View>
          <IconButton
            icon={X}
            color="muted"
            label={t('form.removeExclusion', { name: field.ownerName })}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      <SearchField
        placeholder={t('form.searchOwners')}
        value={search}
        onSearch={setSearch}
      />
      {search !== '' && (
        <QueryView query={suggestions} skeleton={<Skeleton className="h-14" />}>
          {({ items }) =>
            items.length === 0 ? (
              <Text variant="secondary">{t('form.noOwners')}</Text>
            ) : (
              <RowGroup>
                {items.map(owner => (
                  <ListRow
                    key={owner.id}
                    title={owner.name}
                    subtitle={owner.units
                      .map(unit =>
                        [unit.wing, unit.number].filter(Boolean).join(' '),
                      )
                      .join(', ')}
                    hasChevron={false}
                    onPress={() => excludeOwner(owner.id, owner.name)}
                  />
                ))}
              </RowGroup>
            )
          }
        </QueryView>
      )}
    </Section>
  );
}
