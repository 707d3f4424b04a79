import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import type { SessionMembership } from '../../../shared/session';
import { ListRow, RowGroup, useToast } from '../../../shared/ui';

/** Renders nothing until the office has entered a contact detail. */
export function OfficeContact({
  building,
}: Pick<SessionMembership, 'building'>) {
  const { t } = useTranslation('auth');
  const { links } = useServices();
  const toast = useToast();
  const { officePhone, officeEmail, officeHours } = building;

  async function openUrl(url: string) {
    if (!(await links.openUrl(url))) {
      toast.show(t('office.noApp'));
    }
  }

  if (!officePhone && !officeEmail && !officeHours) {
    return null;
  }
  return (
    <RowGroup title={t('office.title')}>
      {officePhone !== '' && (
        <ListRow
          icon={Phone}
          tone="success"
          title={t('office.call')}
          subtitle={officePhone}
          onPress={() => openUrl(`tel:${officePhone.replace(/[^\d+]/g, '')}`)}
        />
      )}
      {officeEmail !== '' && (
        <ListRow
          icon={Mail}
          title={t('office.email')}
          subtitle={officeEmail}
          onPress={() => openUrl(`mailto:${officeEmail}`)}
        />
      )}
      {officeHours !== '' && (
        <ListRow
          icon={Clock}
          tone="neutral"
          title={t('office.hours')}
          subtitle={officeHours}
        />
      )}
    </RowGroup>
  );
}
