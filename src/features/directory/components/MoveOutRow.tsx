import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from '../../../shared/i18n';
import {
  ListRow,
  RowGroup,
  useActionSheet,
  useConfirm,
  useToast,
} from '../../../shared/ui';
import { useMoveOutCompany } from '../queries';
import type { CompanyProfile } from '../types';

const MEMBER_OUTCOMES = [
  { value: 'keepMembers', icon: UserRoundCheck },
  { value: 'removeMembers', icon: UserRoundX },
] as const;

export function MoveOutRow({ company }: { company: CompanyProfile }) {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  const confirm = useConfirm();
  const toast = useToast();
  const moveOut = useMoveOutCompany(company.id);
  const { name } = company;

  function chooseMemberOutcome() {
    return showActionSheet({
      title: t('moveOut.membersQuestion', { name }),
      options: MEMBER_OUTCOMES.map(({ value, icon }) => ({
        value,
        icon,
        label: t(`moveOut.${value}.label`),
        description: t(`moveOut.${value}.description`),
      })),
    });
  }

  async function moveOutCompany() {
    const outcome =
      company.members?.length === 0
        ? 'keepMembers'
        : await chooseMemberOutcome();
    if (outcome === null) {
      return;
    }
    const isConfirmed = await confirm({
      title: t('moveOut.confirmTitle', { name }),
      message: t(`moveOut.${outcome}.warning`),
      confirmLabel: t('moveOut.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await moveOut.mutateAsync({ removeMembers: outcome === 'removeMembers' });
      toast.show(t('moveOut.done', { name }));
      navigation.goBack();
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <RowGroup footer={t('moveOut.hint')}>
      <ListRow
        isDestructive
        icon={LogOut}
        title={t('moveOut.action')}
        onPress={moveOutCompany}
      />
    </RowGroup>
  );
}
