import Building from 'lucide-react-native/icons/building';
import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../../shared/i18n';
import { ListRow, RowGroup, Sheet } from '../../../shared/ui';
import type { CompanyChoice } from '../hooks/useMemberActions';
import { CompanyPicker } from './CompanyPicker';

interface MemberCompanySectionProps {
  company: CompanyChoice | null;
  requestedName: string | null;
  onChange: (company: CompanyChoice | null) => void;
}

export function MemberCompanySection({
  company,
  requestedName,
  onChange,
}: MemberCompanySectionProps) {
  const { t } = useTranslation('admin');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function getSubtitle() {
    if (company) {
      return t(
        company.id === null ? 'member.newCompany' : 'member.existingCompany',
      );
    }
    return (
      requestedName && t('member.requestedCompany', { name: requestedName })
    );
  }

  function pickCompany(choice: CompanyChoice | null) {
    setIsPickerOpen(false);
    onChange(choice);
  }

  return (
    <View>
      <RowGroup title={t('member.company')} footer={t('member.companyFooter')}>
        <ListRow
          icon={Building}
          title={company?.name ?? t('member.noCompany')}
          subtitle={getSubtitle()}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <Sheet
        isOpen={isPickerOpen}
        title={t('member.chooseCompany')}
        onClose={() => setIsPickerOpen(false)}
      >
        <CompanyPicker requestedName={requestedName} onPick={pickCompany} />
      </Sheet>
    </View>
  );
}
