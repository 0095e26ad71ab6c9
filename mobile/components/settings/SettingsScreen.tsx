import { colors } from '@yieldband/shared/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';

import type { ScreenProps } from '../../app/routes';
import { useGetShortDeviceIdQuery } from '../../store/api/device';
import { useGetMasterDataQuery } from '../../store/api/master-data';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectScale } from '../../store/scale-slice';
import { updateSettings } from '../../store/settings-thunks';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SectionTitle } from '../common/SectionTitle';
import { Text } from '../common/Text';
import { useServices } from '../common/useServices';
import { LanguageControl } from './LanguageControl';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation('settings');
  const { system } = useServices();
  const { data: shortDeviceId } = useGetShortDeviceIdQuery();
  const scaleName = useAppSelector((state) => selectScale(state).device?.name);
  return (
    <Screen isScrollable className="gap-3" header={<ScreenHeader title={t('title')} />}>
      <AccountCard />
      <SectionTitle title={t('language')} />
      <LanguageControl />
      <Card className="mt-2 px-4 py-1">
        <SoundsRow />
        <ListRow
          hasDivider={false}
          leading={<IconCircle icon="scale-outline" tone="success" />}
          title={t('scale')}
          subtitle={scaleName ?? t('noScale')}
          hasChevron
          onPress={() => navigation.navigate('ScalePairing')}
        />
      </Card>
      <View className="mt-auto gap-3 pt-2">
        <SignOutButton />
        <Text size="secondary" color="textMuted" className="text-center">
          {t('version', { version: system.appVersion })}
          {shortDeviceId && ` · ${t('deviceName', { code: shortDeviceId })}`}
        </Text>
      </View>
    </Screen>
  );
}

function AccountCard(): ReactNode {
  const name = useAppSelector((state) => state.auth.supervisor?.name ?? '');
  const username = useAppSelector((state) => state.auth.username);
  const companyName = useGetMasterDataQuery().data?.company?.name;
  return (
    <Card variant="inverse" className="flex-row items-center gap-4 px-5 py-4">
      <Avatar name={name} size={56} />
      <View className="flex-1">
        <Text size="title" weight="bold" color="textInverse">
          {name}
        </Text>
        <Text size="secondary" color="textInverseMuted">
          {[username, companyName].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Card>
  );
}

function SoundsRow(): ReactNode {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const isSoundEnabled = useAppSelector((state) => state.settings.isSoundEnabled);
  return (
    <ListRow
      leading={<IconCircle icon="volume-high-outline" tone="success" />}
      title={t('sounds')}
      subtitle={t('soundsHint')}
      isChecked={isSoundEnabled}
      onPress={() => dispatch(updateSettings({ isSoundEnabled: !isSoundEnabled }))}
      trailing={
        <View aria-hidden pointerEvents="none">
          <Switch
            value={isSoundEnabled}
            thumbColor={colors.surface}
            trackColor={{ true: colors.primary, false: colors.borderStrong }}
          />
        </View>
      }
    />
  );
}
