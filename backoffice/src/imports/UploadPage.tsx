import { Button, Grid, List, Stack, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudUploadOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';

import { api } from '../api/client';
import { translateError, translateErrorCode } from '../api/errors';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { PageHeader } from '../common/PageHeader';
import { DownloadButton } from './DownloadButton';
import { IMPORT_PAGE_PATH } from './import-api';
import { RecentImports } from './RecentImports';
import classes from './UploadPage.module.css';

const MAXIMUM_FILE_BYTES = 10 * 1024 * 1024;
const RULES = ['columns', 'matching', 'emptyCells', 'preview'] as const;

function FileDropzone(): ReactNode {
  const { t } = useTranslation('imports');
  const navigate = useNavigate();
  const [refusal, setRefusal] = useState<string>();
  const upload = api.useMutation('post', '/admin/imports/workers', {
    onMutate: () => setRefusal(undefined),
    onSuccess: ({ id }) => navigate(`${IMPORT_PAGE_PATH}/${id}`),
    onError: (error) => setRefusal(translateError(error)),
  });

  function uploadFile([file]: File[]): void {
    if (!file) return;
    if (file.size > MAXIMUM_FILE_BYTES) return setRefusal(translateErrorCode('file_too_large'));
    const formData = new FormData();
    formData.set('file', file);
    upload.mutate({ body: { file: file.name }, bodySerializer: () => formData });
  }

  return (
    <>
      {refusal && <Banner tone="danger">{refusal}</Banner>}
      <Dropzone
        className={classes.dropzone}
        multiple={false}
        disabled={upload.isPending}
        activateOnKeyboard={false}
        inputProps={{ 'aria-label': t('upload.title'), accept: '.csv,.tsv,.txt,.xlsx' }}
        onDrop={uploadFile}
        onReject={() => setRefusal(t('upload.oneFile'))}
      >
        <EmptyState
          icon={IoCloudUploadOutline}
          title={t('upload.title')}
          description={t('upload.limits')}
        >
          {/* Its click bubbles to the dropzone, which opens the file chooser. */}
          <Button variant="gradient" loading={upload.isPending}>
            {t('upload.choose')}
          </Button>
        </EmptyState>
      </Dropzone>
    </>
  );
}

export function UploadPage(): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <>
      <PageHeader title={t('title')} description={t('description')} backPath="/workers">
        <DownloadButton path="/admin/imports/workers/template.xlsx">{t('template')}</DownloadButton>
      </PageHeader>
      <Grid maw={1400}>
        <Grid.Col span={{ base: 12, md: 8 }}>
          <Stack>
            <FileDropzone />
            <RecentImports />
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 4 }}>
          <Card title={t('rules.title')}>
            <List listStyleType="none" spacing="sm" p={0} pb={4}>
              {RULES.map((rule) => (
                <List.Item key={rule}>
                  <Text size="sm" fw={600}>
                    {t(`rules.${rule}.title`)}
                  </Text>
                  <Text size="sm" c="dimmed">
                    {t(`rules.${rule}.text`)}
                  </Text>
                </List.Item>
              ))}
            </List>
          </Card>
        </Grid.Col>
      </Grid>
    </>
  );
}
