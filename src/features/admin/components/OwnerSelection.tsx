import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { Pressable } from 'react-native';

import { useTranslation } from '../../../shared/i18n';
import {
  Button,
  Checkbox,
  ListRow,
  ListToolbar,
  PagedList,
  Screen,
  SearchField,
  Text,
} from '../../../shared/ui';
import { useRegisterFormat } from '../hooks/useRegisterFormat';
import { useSelection } from '../hooks/useSelection';
import { useOwners } from '../queries';

interface OwnerSelectionProps {
  title: string;
  hint: string;
  initialSearch: string;
  excludedId?: string;
  /** False lists only the records that have no account. */
  hasAccount?: boolean;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: (ownerIds: string[]) => void;
}

/** A screen that picks several owner records. The selection survives a change of search text. */
export function OwnerSelection({
  title,
  hint,
  initialSearch,
  excludedId,
  hasAccount,
  submitLabel,
  isSubmitting,
  onSubmit,
}: OwnerSelectionProps) {
  const { t } = useTranslation('admin');
  const { formatOwnedUnits } = useRegisterFormat();
  const [search, setSearch] = useState(initialSearch);
  const { query, items } = useOwners({ search, hasAccount });
  const { selectedIds, toggleId } = useSelection();
  const selectedCount = selectedIds.length;

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={
            selectedCount > 0
              ? `${submitLabel} (${selectedCount})`
              : submitLabel
          }
          isDisabled={selectedCount === 0}
          isLoading={isSubmitting}
          onPress={() => onSubmit(selectedIds)}
        />
      }
    >
      <ListToolbar>
        <Text variant="secondary">{hint}</Text>
        <SearchField
          placeholder={t('owners.search')}
          value={search}
          onSearch={setSearch}
        />
      </ListToolbar>
      <PagedList
        layout="rows"
        query={query}
        items={items.filter(owner => owner.id !== excludedId)}
        keyExtractor={owner => owner.id}
        renderItem={({ id, name, units }) => (
          // The whole row toggles for touch. Screen readers use the checkbox.
          <Pressable
            accessible={false}
            className="active:bg-muted"
            onPress={() => toggleId(id)}
          >
            <ListRow
              title={name}
              subtitle={formatOwnedUnits(units)}
              trailing={
                <Checkbox
                  isLabelHidden
                  label={t('owners.select', {
                    name,
                    units: formatOwnedUnits(units),
                  })}
                  isChecked={selectedIds.includes(id)}
                  onChange={() => toggleId(id)}
                />
              }
            />
          </Pressable>
        )}
        empty={{
          icon: KeyRound,
          title: t('owners.emptyTitle'),
          message: t('owners.emptyMessage'),
        }}
        isFiltered={search !== ''}
        onClearFilters={() => setSearch('')}
      />
    </Screen>
  );
}
