import { Button } from '@mantine/core';
import type { Language } from '@yieldband/shared/formatting';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDownloadOutline } from 'react-icons/io5';

import { fetchClient } from '../api/client';
import { saveResponse } from '../common/download';
import { notifyError } from '../common/notifications';
import type { ListQuery } from '../common/records/record-api';

interface DownloadButtonProps {
  path: '/admin/exports/workers.xlsx' | '/admin/imports/workers/template.xlsx';
  filters?: ListQuery;
  children: string;
}

/** Saves a workbook with headings in the current language. */
export function DownloadButton({ path, filters, children }: DownloadButtonProps): ReactNode {
  const { i18n } = useTranslation();
  const [isDownloading, setIsDownloading] = useState(false);

  function downloadWorkbook(): void {
    const query = { ...filters, language: i18n.language as Language };
    setIsDownloading(true);
    fetchClient
      .GET(path, { params: { query }, parseAs: 'stream' })
      .then(({ response }) => saveResponse(response))
      .catch(notifyError)
      .finally(() => setIsDownloading(false));
  }

  return (
    <Button
      variant="default"
      leftSection={<IoDownloadOutline size={18} aria-hidden />}
      loading={isDownloading}
      onClick={downloadWorkbook}
    >
      {children}
    </Button>
  );
}
