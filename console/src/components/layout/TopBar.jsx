import { Dialog, DialogBackdrop, DialogPanel } from '@headlessui/react';
import { Menu } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Brand from './Brand';
import Sidebar from './Sidebar';

/** Replaces the sidebar on narrow screens, and opens it as a drawer. */
export default function TopBar() {
  const { t } = useTranslation();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const closeDrawer = () => setIsDrawerOpen(false);
  return (
    <header className="sticky top-0 z-20 flex h-14 items-center gap-2 bg-primary px-3 lg:hidden">
      <button
        type="button"
        aria-label={t('layout.openMenu')}
        onClick={() => setIsDrawerOpen(true)}
        className="rounded-lg p-2.5 text-white outline-white hover:bg-primary-hover"
      >
        <Menu aria-hidden />
      </button>
      <Brand />
      <Dialog
        open={isDrawerOpen}
        onClose={closeDrawer}
        aria-label={t('layout.navigation')}
        className="fixed inset-0 z-40"
      >
        <DialogBackdrop
          transition
          className="fixed inset-0 bg-deep/50 transition data-closed:opacity-0"
        />
        <DialogPanel
          transition
          className="fixed inset-y-0 left-0 transition data-closed:-translate-x-full"
        >
          <Sidebar onNavigate={closeDrawer} />
        </DialogPanel>
      </Dialog>
    </header>
  );
}
