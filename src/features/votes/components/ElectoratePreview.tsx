import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { Schemas } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import {
  Callout,
  ListRow,
  QueryView,
  RowGroup,
  Section,
  Skeleton,
  StatTile,
  Text,
} from '../../../shared/ui';
import { useElectoratePreview } from '../queries';
import type { VoteFormValues } from '../voteForm';

export function ElectoratePreview({
  control,
}: {
  control: Control<VoteFormValues>;
}) {
  const { t } = useTranslation('votes');
  const format = useFormat();
  const [kind, exclusions] = useWatch({
    control,
    name: ['kind', 'exclusions'],
  });
  const query = useElectoratePreview({
    kind,
    excludedOwnerIds:
      kind === 'resolution'
        ? exclusions.map(exclusion => exclusion.ownerId)
        : [],
  });

  return (
    <Section title={t('preview.title')}>
      <QueryView query={query} skeleton={<Skeleton className="h-24" />}>
        {preview => (
          <View className="gap-3">
            <View className="flex-row gap-3">
              <StatTile
                icon={Users}
                label={t('preview.owners')}
                value={format.number(preview.ownerCount)}
                caption={t('preview.voterCount', {
                  total: format.number(preview.voterCount),
                })}
              />
              <StatTile
                icon={Ruler}
                label={t('preview.totalArea')}
                value={format.area(preview.totalArea)}
              />
            </View>
            {preview.voterCount === 0 && (
              <Callout
                tone="danger"
                icon={TriangleAlert}
                message={t('preview.noVoters')}
              />
            )}
            {preview.voterWithoutAccountCount > 0 && (
              <Text variant="secondary">
                {t('preview.withoutAccount', {
                  total: format.number(preview.voterWithoutAccountCount),
                })}
              </Text>
            )}
            <NonVotingUnits
              reason="unrepresented"
              units={preview.unrepresentedUnits}
            />
            <NonVotingUnits
              reason="unregistered"
              units={preview.unregisteredUnits}
            />
          </View>
        )}
      </QueryView>
    </Section>
  );
}

interface NonVotingUnitsProps {
  reason: 'unrepresented' | 'unregistered';
  units: Schemas['NonVotingUnits'];
}

function NonVotingUnits({ reason, units }: NonVotingUnitsProps) {
  const { t } = useTranslation('votes');
  const format = useFormat();
  const navigation = useNavigation();
  if (units.count === 0) {
    return null;
  }
  return (
    <>
      <Callout
        tone="warning"
        icon={TriangleAlert}
        title={t(`preview.${reason}`, { count: units.count })}
        message={t('preview.blockedHint')}
      />
      <RowGroup>
        {units.items.map(unit => (
          <ListRow
            key={unit.unitId}
            title={unit.unitLabel}
            subtitle={unit.ownerNames || undefined}
            value={format.area(unit.area)}
            onPress={() =>
              navigation.navigate('UnitForm', { unitId: unit.unitId })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
