import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useTranslation } from '../../../shared/i18n';
import { ListRow, SearchField } from '../../../shared/ui';
import { useRegisterFormat } from '../hooks/useRegisterFormat';
import { useOwners } from '../queries';
import { SearchResults } from './SearchResults';

export interface OwnerChoice {
  /** Null for an owner who is not in the register yet. */
  ownerId: string | null;
  ownerName: string;
}

interface OwnerPickerProps {
  excludedIds: (string | null)[];
  onPick: (owner: OwnerChoice) => void;
}

export function OwnerPicker({ excludedIds, onPick }: OwnerPickerProps) {
  const { t } = useTranslation('admin');
  const { formatOwnedUnits } = useRegisterFormat();
  const [search, setSearch] = useState('');
  const { query, items } = useOwners({ search });
  const owners = items.filter(owner => !excludedIds.includes(owner.id));

  return (
    <>
      <SearchField
        placeholder={t('unitForm.searchOwners')}
        onSearch={setSearch}
      />
      <SearchResults query={query} hasRows={search !== '' || owners.length > 0}>
        {search !== '' && (
          <ListRow
            icon={Plus}
            title={t('unitForm.createOwner', { name: search })}
            hasChevron={false}
            onPress={() => onPick({ ownerId: null, ownerName: search })}
          />
        )}
        {owners.map(({ id, name, units }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={formatOwnedUnits(units)}
            hasChevron={false}
            onPress={() => onPick({ ownerId: id, ownerName: name })}
          />
        ))}
      </SearchResults>
    </>
  );
}
