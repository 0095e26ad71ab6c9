import { Box, Button, Group, Menu, Text, ThemeIcon } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoQrCodeOutline, IoWatchOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { api } from '../api/client';
import { getCardsPath } from '../cards/card-selection';
import { Card } from '../common/Card';
import { notifyError, notifySuccess } from '../common/notifications';
import { RowMenu } from '../common/records/RowMenu';
import { LinkTagDialog, RemoveTagDialog, ReplaceCardDialog } from './TagDialogs';
import type { Worker } from './useWorkerSave';

const ICON_BY_KIND = { nfc: IoWatchOutline, qr: IoQrCodeOutline };

export function formatUid(uid: string): string {
  return uid.replace(/(..)(?!$)/g, '$1:');
}

interface TagValueProps {
  kind: keyof typeof ICON_BY_KIND;
  value: string | null;
  caption: string;
}

function TagValue({ kind, value, caption }: TagValueProps): ReactNode {
  const { t } = useTranslation('workers');
  const Icon = ICON_BY_KIND[kind];
  return (
    <Group gap="sm" wrap="nowrap" mb="md" align="flex-start" mih={64}>
      <ThemeIcon variant="light" color={value ? 'success' : 'neutral'} size={44} radius="xl">
        <Icon size={22} aria-hidden />
      </ThemeIcon>
      <Box miw={0}>
        <Text fw={700} style={{ overflowWrap: 'anywhere' }}>
          {value ?? t(`tags.missing.${kind}`)}
        </Text>
        <Text size="xs" c="dimmed">
          {caption}
        </Text>
      </Box>
    </Group>
  );
}

export function WristbandCard({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation('workers');
  const [dialog, setDialog] = useState<'link' | 'remove'>();
  const dialogProps = { worker, kind: 'nfc', onClose: () => setDialog(undefined) } as const;
  const { nfcUid } = worker;
  return (
    <Card title={t('tags.nfc.title')}>
      <TagValue
        kind="nfc"
        value={nfcUid && formatUid(nfcUid)}
        caption={t(nfcUid ? 'tags.nfc.presentCaption' : 'tags.nfc.absentCaption')}
      />
      <Group gap="xs">
        <Button variant="default" onClick={() => setDialog('link')}>
          {t(nfcUid ? 'tags.nfc.replace' : 'tags.nfc.link')}
        </Button>
        {nfcUid && (
          <RowMenu name={t('tags.nfc.title')}>
            <Menu.Item onClick={() => setDialog('remove')}>{t('tags.nfc.remove')}</Menu.Item>
          </RowMenu>
        )}
      </Group>
      {dialog === 'link' && <LinkTagDialog {...dialogProps} />}
      {dialog === 'remove' && <RemoveTagDialog {...dialogProps} />}
    </Card>
  );
}

function CardButton({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation('workers');
  const selection = { workerIds: [worker.id] };
  const { mutate, isPending } = api.useMutation('post', '/admin/cards', {
    onSuccess: () => notifySuccess(t('tags.qr.created')),
    onError: notifyError,
  });
  if (!worker.active) return null;
  return worker.qrCode ? (
    <Button component={Link} to={getCardsPath(selection)} variant="default">
      {t('printCard')}
    </Button>
  ) : (
    <Button variant="default" loading={isPending} onClick={() => mutate({ body: selection })}>
      {t('tags.qr.create')}
    </Button>
  );
}

export function QrCodeCard({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation('workers');
  const [dialog, setDialog] = useState<'link' | 'remove' | 'replace'>();
  const dialogProps = { worker, kind: 'qr', onClose: () => setDialog(undefined) } as const;
  const { qrCode, cardCode } = worker;
  const captionKey = cardCode ? 'tags.qr.presentCaption' : 'tags.qr.externalCaption';
  return (
    <Card title={t('tags.qr.title')}>
      <TagValue
        kind="qr"
        value={cardCode ?? qrCode}
        caption={t(qrCode ? captionKey : 'tags.qr.absentCaption')}
      />
      <Group gap="xs">
        <CardButton worker={worker} />
        <RowMenu name={t('tags.qr.title')}>
          {qrCode && (
            <Menu.Item onClick={() => setDialog('replace')}>{t('tags.qr.replace')}</Menu.Item>
          )}
          <Menu.Item onClick={() => setDialog('link')}>{t('tags.qr.link')}</Menu.Item>
          {qrCode && (
            <Menu.Item onClick={() => setDialog('remove')}>{t('tags.qr.remove')}</Menu.Item>
          )}
        </RowMenu>
      </Group>
      {dialog === 'link' && <LinkTagDialog {...dialogProps} />}
      {dialog === 'remove' && <RemoveTagDialog {...dialogProps} />}
      {dialog === 'replace' && <ReplaceCardDialog {...dialogProps} />}
    </Card>
  );
}
