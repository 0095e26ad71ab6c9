import type { ParseKeys } from 'i18next';
import type { IconType } from 'react-icons';
import { IoBarChartOutline } from 'react-icons/io5';

export interface NavigationLink {
  path: string;
  labelKey: ParseKeys;
  icon: IconType;
}

interface NavigationSection {
  titleKey?: ParseKeys;
  links: NavigationLink[];
}

export const navigationSections: NavigationSection[] = [
  {
    links: [{ path: '/yield', labelKey: 'navigation.yieldReport', icon: IoBarChartOutline }],
  },
  {
    titleKey: 'navigation.people',
    links: [],
  },
  {
    titleKey: 'navigation.setup',
    links: [],
  },
  {
    titleKey: 'navigation.company',
    links: [],
  },
];
