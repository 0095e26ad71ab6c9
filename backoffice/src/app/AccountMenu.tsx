import { Box, Menu, Text, UnstyledButton } from '@mantine/core';
import { languageNames, languages } from '@yieldband/shared/formatting';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmark, IoChevronUp, IoLogOutOutline } from 'react-icons/io5';

import { fetchClient } from '../api/client';
import { notifyError } from '../common/notifications';
import { PersonAvatar } from '../common/Person';
import { useAccount } from '../common/useAccount';
import { chooseLanguage } from '../i18n/i18n';
import classes from './Shell.module.css';

/** The full page load discards every cached response of the account that signs out. */
function signOut(): void {
  fetchClient.POST('/admin/logout').then(() => location.assign('/sign-in'), notifyError);
}

export function AccountMenu(): ReactNode {
  const { t, i18n } = useTranslation();
  const { administrator, company } = useAccount();
  return (
    <Menu position="top-start" width="target">
      <Menu.Target>
        <UnstyledButton className={classes.account}>
          <PersonAvatar name={administrator.name} size={36} />
          <Box flex={1} miw={0}>
            <Text size="sm" fw={600} lh={1.3} truncate>
              {administrator.name}
            </Text>
            <Text size="xs" c="var(--color-text-inverse-muted)" truncate>
              {company.name}
            </Text>
          </Box>
          <IoChevronUp aria-hidden />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{t('account.language')}</Menu.Label>
        {languages.map((language) => (
          <Menu.Item
            key={language}
            lang={language}
            rightSection={language === i18n.language && <IoCheckmark aria-hidden />}
            onClick={() => chooseLanguage(language)}
          >
            {languageNames[language]}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item leftSection={<IoLogOutOutline size={18} aria-hidden />} onClick={signOut}>
          {t('account.signOut')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
