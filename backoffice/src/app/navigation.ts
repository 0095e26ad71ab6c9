import type { ParseKeys } from 'i18next';
import type { IconType } from 'react-icons';
import {
  IoBarChartOutline,
  IoBriefcaseOutline,
  IoBusinessOutline,
  IoCheckboxOutline,
  IoCubeOutline,
  IoDocumentTextOutline,
  IoKeyOutline,
  IoLeafOutline,
  IoPeopleOutline,
  IoPhonePortraitOutline,
  IoPricetagsOutline,
  IoSettingsOutline,
  IoShieldCheckmarkOutline,
  IoStopwatchOutline,
  IoSunnyOutline,
  IoWalletOutline,
} from 'react-icons/io5';

export interface NavigationLink {
  path: string;
  labelKey: ParseKeys;
  icon: IconType;
  needsCrewClock?: boolean;
}

interface NavigationSection {
  titleKey?: ParseKeys;
  links: NavigationLink[];
}

export const navigationSections: NavigationSection[] = [
  {
    links: [
      { path: '/today', labelKey: 'navigation.today', icon: IoSunnyOutline },
      { path: '/yield', labelKey: 'navigation.yieldReport', icon: IoBarChartOutline },
      {
        path: '/hours',
        labelKey: 'navigation.hours',
        icon: IoStopwatchOutline,
        needsCrewClock: true,
      },
      { path: '/pay', labelKey: 'navigation.payPeriods', icon: IoWalletOutline },
    ],
  },
  {
    titleKey: 'navigation.people',
    links: [
      { path: '/workers', labelKey: 'navigation.workers', icon: IoPeopleOutline },
      { path: '/contractors', labelKey: 'navigation.contractors', icon: IoBriefcaseOutline },
      { path: '/supervisors', labelKey: 'navigation.supervisors', icon: IoShieldCheckmarkOutline },
    ],
  },
  {
    titleKey: 'navigation.setup',
    links: [
      { path: '/fields', labelKey: 'navigation.fields', icon: IoLeafOutline },
      { path: '/cost-centers', labelKey: 'navigation.costCenters', icon: IoBusinessOutline },
      { path: '/tasks', labelKey: 'navigation.tasks', icon: IoCheckboxOutline },
      { path: '/units', labelKey: 'navigation.units', icon: IoCubeOutline },
      { path: '/rates', labelKey: 'navigation.rates', icon: IoPricetagsOutline },
    ],
  },
  {
    titleKey: 'navigation.company',
    links: [
      { path: '/phones', labelKey: 'navigation.phones', icon: IoPhonePortraitOutline },
      { path: '/administrators', labelKey: 'navigation.administrators', icon: IoKeyOutline },
      { path: '/activity', labelKey: 'navigation.activity', icon: IoDocumentTextOutline },
      { path: '/settings', labelKey: 'navigation.settings', icon: IoSettingsOutline },
    ],
  },
];
