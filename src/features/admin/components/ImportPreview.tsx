import { View } from 'react-native';

import type { Schemas } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import {
  Badge,
  Callout,
  ListRow,
  RowGroup,
  StatTile,
  Text,
} from '../../../shared/ui';
import { useRegisterFormat } from '../hooks/useRegisterFormat';

interface ReportProps {
  report: Schemas['UnitImport'];
}

export function countChanges(report: Schemas['UnitImport']): number {
  return report.addedUnitCount + report.changedUnitCount;
}

export function ImportErrors({ report }: ReportProps) {
  const { t } = useTranslation('admin');
  return (
    <>
      <Callout
        tone="danger"
        title={t('import.errorTitle')}
        message={t('import.errorMessage')}
      />
      <RowGroup>
        {report.errors.map(({ row, message }, index) => (
          <View key={index} className="gap-0.5 px-4 py-3">
            <Text variant="label" color="destructive" weight="semibold">
              {row === null ? t('import.wholeFile') : t('import.row', { row })}
            </Text>
            <Text>{message}</Text>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

export function ImportPreview({ report }: ReportProps) {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const changeCount = countChanges(report);
  const omittedCount = changeCount - report.changes.length;

  return (
    <>
      <View className="gap-3">
        <View className="flex-row gap-3">
          <StatTile
            label={t('import.unitsInFile')}
            value={format.number(report.unitCount)}
          />
          <StatTile
            label={t('import.areaInFile')}
            value={format.area(report.totalVotingArea)}
          />
        </View>
        {changeCount === 0 && (
          <Callout tone="success" message={t('import.upToDate')} />
        )}
        {report.formerOwnerCount > 0 && (
          <Callout
            tone="warning"
            message={t('import.formerOwners', {
              count: report.formerOwnerCount,
            })}
          />
        )}
        {report.ownerlessUnitCount > 0 && (
          <Callout
            tone="warning"
            message={t('import.ownerlessUnits', {
              count: report.ownerlessUnitCount,
            })}
          />
        )}
        {report.duplicateNameCount > 0 && (
          <Callout
            tone="info"
            message={t('import.duplicateNames', {
              count: report.duplicateNameCount,
            })}
          />
        )}
      </View>
      <RowGroup title={t('import.summary')}>
        <ListRow
          title={t('import.added')}
          value={format.number(report.addedUnitCount)}
        />
        <ListRow
          title={t('import.changed')}
          value={format.number(report.changedUnitCount)}
        />
        {report.unchangedUnitCount > 0 && (
          <ListRow
            title={t('import.unchanged')}
            value={format.number(report.unchangedUnitCount)}
          />
        )}
        {report.unlistedUnitCount > 0 && (
          <ListRow
            title={t('import.unlisted')}
            value={format.number(report.unlistedUnitCount)}
          />
        )}
      </RowGroup>
      {changeCount > 0 && (
        <RowGroup
          title={t('import.details')}
          footer={
            omittedCount > 0
              ? t('import.moreChanges', { count: omittedCount })
              : undefined
          }
        >
          {report.changes.map((change, index) => (
            <ChangeRow key={index} change={change} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function ChangeRow({ change }: { change: Schemas['UnitChange'] }) {
  const { t } = useTranslation('admin');
  const { formatUnit, formatOwners, formatFloorAndArea } = useRegisterFormat();
  const { before, after } = change;

  function describeChange(
    formatValue: (unit: Schemas['UnitSnapshot']) => string,
  ) {
    const isChanged =
      before !== null && formatValue(before) !== formatValue(after);
    return isChanged
      ? `${formatValue(before)} → ${formatValue(after)}`
      : formatValue(after);
  }

  return (
    <View className="gap-0.5 px-4 py-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text weight="medium" className="shrink">
          {formatUnit(change)}
        </Text>
        <Badge
          tone={before ? 'warning' : 'success'}
          label={t(before ? 'import.changedBadge' : 'import.newBadge')}
        />
      </View>
      <Text variant="secondary">{describeChange(formatFloorAndArea)}</Text>
      <Text variant="secondary">
        {describeChange(unit => formatOwners(unit.ownerships))}
      </Text>
    </View>
  );
}
