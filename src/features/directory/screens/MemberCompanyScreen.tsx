import Building from 'lucide-react-native/icons/building-2';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  Icon,
  ListRow,
  ListToolbar,
  PagedList,
  Screen,
  SearchField,
  useConfirm,
  useToast,
} from '../../../shared/ui';
import { CompanyLogo } from '../components/CompanyLogo';
import { useCompanies, useSetMemberCompany } from '../queries';
import type { Company } from '../types';

/** A manager chooses the company that a member belongs to. */
export function MemberCompanyScreen({
  navigation,
  route,
}: ScreenProps<'MemberCompany'>) {
  const { t } = useTranslation('directory');
  const { membershipId, name, companyId: currentCompanyId } = route.params;
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const [search, setSearch] = useState('');
  const { query, companies } = useCompanies({ search: search || undefined });
  const assignment = useSetMemberCompany(membershipId);

  async function assignCompany(company: Company | null) {
    const isConfirmed = await confirm({
      title: company
        ? t('memberCompany.confirmMove', { name, companyName: company.name })
        : t('memberCompany.confirmRemove', { name }),
      message: t('memberCompany.warning'),
      confirmLabel: company
        ? t('memberCompany.move')
        : t('memberCompany.remove'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await assignment.mutateAsync(company?.id ?? null);
      toast.show(t('memberCompany.done'));
      navigation.goBack();
    } catch (error) {
      toast.showError(error);
    }
  }

  function renderCompany(company: Company) {
    const isCurrent = company.id === currentCompanyId;
    return (
      <ListRow
        leading={<CompanyLogo company={company} size="md" />}
        title={company.name}
        subtitle={format.location(company.floor, company.unitNumber)}
        value={isCurrent ? t('memberCompany.current') : null}
        trailing={isCurrent && <Icon icon={Check} color="primary" />}
        hasChevron={false}
        onPress={isCurrent ? undefined : () => assignCompany(company)}
      />
    );
  }

  return (
    <Screen
      title={t('memberCompany.title')}
      subtitle={name}
      footer={
        currentCompanyId !== null && (
          <Button
            variant="secondary"
            label={t('memberCompany.noCompany')}
            onPress={() => assignCompany(null)}
          />
        )
      }
    >
      <ListToolbar>
        <SearchField
          placeholder={t('search')}
          value={search}
          onSearch={setSearch}
        />
      </ListToolbar>
      <PagedList
        layout="rows"
        query={query}
        items={companies}
        keyExtractor={company => company.id}
        renderItem={renderCompany}
        empty={{
          icon: Building,
          title: t('empty.title'),
          action: {
            label: t('form.newTitle'),
            onPress: () => navigation.navigate('CompanyForm', {}),
          },
        }}
        isFiltered={search !== ''}
        onClearFilters={() => setSearch('')}
      />
    </Screen>
  );
}
