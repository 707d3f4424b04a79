import { useNavigation } from '@react-navigation/native';
import Merge from 'lucide-react-native/icons/merge';
import User from 'lucide-react-native/icons/user';
import { z } from 'zod';

import { TEXT_LIMITS, type Schemas } from '../../../shared/api';
import {
  FormScreen,
  FormTextField,
  textSchema,
  useZodForm,
} from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import {
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  useToast,
} from '../../../shared/ui';
import { OwnedUnitRow } from '../components/OwnedUnitRow';
import { useOwner, useUpdateOwner } from '../queries';

const ownerSchema = z.object({ name: textSchema(TEXT_LIMITS.OwnerName) });

export function OwnerFormScreen({ route }: ScreenProps<'OwnerForm'>) {
  const { t } = useTranslation('admin');
  const query = useOwner(route.params.ownerId);

  if (query.data) {
    return <OwnerForm key={query.data.id} owner={query.data} />;
  }
  return (
    <Screen title={t('owner.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function OwnerForm({ owner }: { owner: Schemas['Owner'] }) {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  const update = useUpdateOwner(owner.id);
  const form = useZodForm(ownerSchema, { name: owner.name });
  const { membershipId } = owner;

  async function saveOwner(values: z.output<typeof ownerSchema>) {
    await update.mutateAsync(values);
    toast.show(t('owner.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('owner.title')}
      form={form}
      submitLabel={t('common:save')}
      onSubmit={saveOwner}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('owner.name')}
      />
      <RowGroup title={t('units.title')}>
        {owner.units.map(unit => (
          <OwnedUnitRow
            key={unit.id}
            unit={unit}
            onPress={() => navigation.navigate('UnitForm', { unitId: unit.id })}
          />
        ))}
        <ListRow
          icon={Merge}
          tone="neutral"
          title={t('owner.merge')}
          onPress={() =>
            navigation.navigate('OwnerMerge', {
              ownerId: owner.id,
              name: owner.name,
            })
          }
        />
      </RowGroup>
      <RowGroup title={t('owner.account')}>
        {membershipId === null ? (
          <ListRow
            icon={User}
            tone="neutral"
            title={t('owner.noAccount')}
            subtitle={t('owner.noAccountHint')}
          />
        ) : (
          <ListRow
            icon={User}
            tone="success"
            title={owner.memberName ?? owner.name}
            onPress={() =>
              navigation.navigate('AdminMemberDetail', { membershipId })
            }
          />
        )}
      </RowGroup>
    </FormScreen>
  );
}
