import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useTranslation } from '../../../shared/i18n';
import { Avatar, ListRow, SearchField } from '../../../shared/ui';
import type { CompanyChoice } from '../hooks/useMemberActions';
import { useCompanySearch } from '../queries';
import { SearchResults } from './SearchResults';

interface CompanyPickerProps {
  requestedName: string | null;
  onPick: (company: CompanyChoice | null) => void;
}

export function CompanyPicker({ requestedName, onPick }: CompanyPickerProps) {
  const { t } = useTranslation('admin');
  const [search, setSearch] = useState('');
  const { query, items } = useCompanySearch(search);
  const newName = search || requestedName;

  return (
    <>
      <SearchField
        placeholder={t('member.searchCompanies')}
        onSearch={setSearch}
      />
      <SearchResults query={query} hasRows>
        {search === '' && (
          <ListRow
            icon={Ban}
            tone="neutral"
            title={t('member.noCompany')}
            hasChevron={false}
            onPress={() => onPick(null)}
          />
        )}
        {newName !== null && !items.some(({ name }) => name === newName) && (
          <ListRow
            icon={Plus}
            title={t('member.createCompany', { name: newName })}
            hasChevron={false}
            onPress={() => onPick({ id: null, name: newName })}
          />
        )}
        {items.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} shape="square" />}
            title={name}
            hasChevron={false}
            onPress={() => onPick({ id, name })}
          />
        ))}
      </SearchResults>
    </>
  );
}
