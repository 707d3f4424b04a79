import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Schemas } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import { useServices, type LocalFile } from '../../../shared/services';
import { useToast } from '../../../shared/ui';
import { useUploadRegister } from '../queries';

interface Preview {
  file: LocalFile;
  report: Schemas['UnitImport'];
}

/** Uploads a picked file twice: as a dry run for the preview, then to apply it. */
export function useRegisterImport() {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const toast = useToast();
  const { documentPicker } = useServices();
  const upload = useUploadRegister();
  const [preview, setPreview] = useState<Preview | null>(null);

  async function chooseFile() {
    const result = await documentPicker.pickSpreadsheet();
    if (result.status === 'failed') {
      toast.show(t('import.pickFailed'));
    }
    if (result.status === 'picked') {
      const { file } = result;
      setPreview(null);
      upload.mutate(
        { file, dryRun: true },
        { onSuccess: report => setPreview({ file, report }) },
      );
    }
  }

  function applyFile(file: LocalFile) {
    upload.mutate(
      { file, dryRun: false },
      {
        onSuccess: report => {
          if (report.errors.length > 0) {
            setPreview({ file, report });
            return;
          }
          toast.show(t('import.applied'));
          navigation.goBack();
        },
      },
    );
  }

  return {
    preview,
    error: upload.error,
    isUploading: upload.isPending,
    chooseFile,
    applyFile,
  };
}
