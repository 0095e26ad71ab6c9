import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetMasterDataQuery } from '../../store/api/master-data';
import { useAppSelector } from '../../store/hooks';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation(['sessions', 'signIn']);
  const navigation = useNavigation();
  const name = useAppSelector((state) => state.auth.supervisor?.name ?? '');
  const companyName = useGetMasterDataQuery().data?.company?.name;
  const isConnected = useAppSelector((state) => state.sync.isConnected);
  return (
    <View className="flex-row items-center gap-3 px-5 py-3">
      <View>
        <Avatar name={name} size={48} />
        <View
          className={clsx(
            'absolute -right-0.5 -top-0.5 h-4 w-4 rounded-control border-2 border-surface',
            isConnected ? 'bg-primary' : 'bg-textDisabled',
          )}
        />
      </View>
      <View className="flex-1">
        <Text role="heading" size="title" weight="semibold" numberOfLines={1}>
          {t('greeting', { name: name.split(' ')[0] })}
        </Text>
        <Text size="secondary" color="textMuted" numberOfLines={1}>
          {[!isConnected && t('signIn:offline'), companyName].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <IconButton
        icon="settings-outline"
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
