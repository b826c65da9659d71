import { LogOut } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router-dom';
import { useProfile, useSignOut } from '../../hooks/useSession';
import { useUnansweredCount } from '../../hooks/useSupport';
import { NAVIGATION_ROUTES } from '../../routes';
import { Badge, IconButton } from '../common';
import Brand from './Brand';
import LanguageSelect from './LanguageSelect';

export default function Sidebar({ onNavigate }) {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const signOut = useSignOut();
  const counts = { support: useUnansweredCount() };
  return (
    <div className="flex h-full w-64 flex-col bg-card shadow-card">
      <div className="flex h-16 shrink-0 items-center bg-primary px-5">
        <Brand />
      </div>
      <nav aria-label={t('layout.navigation')} className="grow overflow-y-auto p-3">
        {NAVIGATION_ROUTES.map(({ path, namespace, icon: Icon }) => (
          <NavLink
            key={path}
            to={path}
            onClick={onNavigate}
            className="flex h-11 items-center gap-3 rounded-lg px-3.5 font-medium text-neutral hover:bg-page aria-[current=page]:bg-primary-tint aria-[current=page]:text-primary"
          >
            <Icon aria-hidden className="size-5 shrink-0" />
            <span className="grow">{t('title', { ns: namespace })}</span>
            {counts[namespace] > 0 && <Badge tone="danger">{counts[namespace]}</Badge>}
          </NavLink>
        ))}
      </nav>
      <div className="flex items-center gap-2 border-t border-divider py-3 pr-3 pl-6">
        <div className="min-w-0 grow">
          <p className="truncate font-semibold">{profile?.name}</p>
          <LanguageSelect />
        </div>
        <IconButton
          icon={LogOut}
          label={t('layout.signOut')}
          disabled={signOut.isPending}
          onClick={() => signOut.mutate()}
        />
      </div>
    </div>
  );
}
