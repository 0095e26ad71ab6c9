import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, Outlet, ScrollRestoration, useNavigation } from 'react-router';

import { Brand } from '../common/Brand';
import { useAccount } from '../common/useAccount';
import { AccountMenu } from './AccountMenu';
import { navigationSections, type NavigationLink } from './navigation';
import classes from './Shell.module.css';

function SidebarLink({ path, labelKey, icon: Icon, needsCrewClock }: NavigationLink): ReactNode {
  const { t } = useTranslation();
  const { company } = useAccount();
  if (needsCrewClock && !company.usesCrewClock) return null;
  return (
    <NavLink to={path} className={classes.link}>
      <Icon size={18} aria-hidden />
      {t(labelKey)}
    </NavLink>
  );
}

export function Shell(): ReactNode {
  const { t } = useTranslation();
  const isNavigating = useNavigation().state === 'loading';
  return (
    <div className={classes.shell}>
      <a href="#content" className={classes.skipLink}>
        {t('navigation.skip')}
      </a>
      <aside className={classes.sidebar}>
        <div className={classes.brand}>
          <Brand />
        </div>
        <nav className={classes.navigation} aria-label={t('navigation.label')}>
          {navigationSections.map(({ titleKey, links }, index) => (
            <Fragment key={index}>
              {titleKey && <div className={classes.sectionTitle}>{t(titleKey)}</div>}
              {links.map((link) => (
                <SidebarLink key={link.path} {...link} />
              ))}
            </Fragment>
          ))}
        </nav>
        <AccountMenu />
      </aside>
      <main id="content" className={classes.content} aria-busy={isNavigating}>
        <Outlet />
      </main>
      <ScrollRestoration getKey={(location) => location.pathname} />
    </div>
  );
}
