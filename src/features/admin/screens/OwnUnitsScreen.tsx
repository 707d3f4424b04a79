import DoorClosed from 'lucide-react-native/icons/door-closed';

import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import {
  Card,
  EmptyState,
  QueryView,
  RowGroup,
  Screen,
  ScreenScroll,
  Text,
} from '../../../shared/ui';
import { OwnedUnitRow } from '../components/OwnedUnitRow';
import { useOwnUnits } from '../queries';

export function OwnUnitsScreen() {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const query = useOwnUnits();

  return (
    <Screen title={t('ownUnits.title')}>
      <QueryView query={query}>
        {({ units, votingPower, totalVotingArea }) =>
          units.length === 0 ? (
            <EmptyState
              icon={DoorClosed}
              title={t('ownUnits.emptyTitle')}
              message={t('ownUnits.emptyMessage')}
            />
          ) : (
            <ScreenScroll onRefresh={query.refetch}>
              <Card tone="primary" className="gap-1">
                <Text variant="label" color="onPrimary">
                  {t('ownUnits.votingPower')}
                </Text>
                <Text variant="figure" color="onPrimary">
                  {format.area(votingPower)}
                </Text>
                <Text variant="label" color="onPrimary">
                  {t('ownUnits.percentOfBuilding', {
                    percent: format.percent(
                      (votingPower / totalVotingArea) * 100,
                    ),
                    area: format.area(totalVotingArea),
                  })}
                </Text>
              </Card>
              <RowGroup title={t('units.title')} footer={t('ownUnits.footer')}>
                {units.map(unit => (
                  <OwnedUnitRow key={unit.id} unit={unit} />
                ))}
              </RowGroup>
            </ScreenScroll>
          )
        }
      </QueryView>
    </Screen>
  );
}
