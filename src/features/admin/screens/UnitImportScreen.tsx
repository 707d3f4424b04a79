import Columns from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { getErrorMessage } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import {
  Button,
  Callout,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenScroll,
  Text,
} from '../../../shared/ui';
import {
  countChanges,
  ImportErrors,
  ImportPreview,
} from '../components/ImportPreview';
import { useRegisterImport } from '../hooks/useRegisterImport';

export function UnitImportScreen() {
  const { t } = useTranslation('admin');
  const { preview, error, isUploading, chooseFile, applyFile } =
    useRegisterImport();

  if (preview === null) {
    return (
      <Screen
        title={t('import.title')}
        footer={
          <>
            {error && (
              <Callout tone="danger" message={getErrorMessage(error)} />
            )}
            <Button
              label={t('import.choose')}
              isLoading={isUploading}
              onPress={chooseFile}
            />
          </>
        }
      >
        <ImportIntroduction />
      </Screen>
    );
  }

  const { file, report } = preview;
  const canApply = countChanges(report) > 0;
  return (
    <Screen
      title={t('import.title')}
      subtitle={file.name}
      footer={
        <>
          {error && <Callout tone="danger" message={getErrorMessage(error)} />}
          <View className="flex-row gap-3">
            <Button
              variant="secondary"
              className="flex-1"
              label={t('import.chooseAnother')}
              isDisabled={isUploading}
              onPress={chooseFile}
            />
            {canApply && (
              <Button
                className="flex-1"
                label={t('import.apply')}
                isLoading={isUploading}
                onPress={() => applyFile(file)}
              />
            )}
          </View>
        </>
      }
    >
      <ScreenScroll>
        {report.errors.length > 0 ? (
          <ImportErrors report={report} />
        ) : (
          <ImportPreview report={report} />
        )}
      </ScreenScroll>
    </Screen>
  );
}

function ImportIntroduction() {
  const { t } = useTranslation('admin');
  return (
    <ScreenScroll>
      <View className="items-center gap-2 px-4 pt-6">
        <IconTile icon={FileSpreadsheet} tone="success" size="lg" />
        <Text variant="title" className="mt-2 text-center">
          {t('import.introTitle')}
        </Text>
        <Text color="muted" className="text-center">
          {t('import.introMessage')}
        </Text>
      </View>
      <RowGroup footer={t('import.columnsFooter')}>
        <ListRow
          icon={Columns}
          title={t('import.requiredColumns')}
          subtitle={t('import.requiredColumnNames')}
        />
        <ListRow
          icon={Plus}
          tone="neutral"
          title={t('import.optionalColumns')}
          subtitle={t('import.optionalColumnNames')}
        />
      </RowGroup>
    </ScreenScroll>
  );
}
