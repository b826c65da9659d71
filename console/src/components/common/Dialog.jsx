import {
  Description,
  DialogBackdrop,
  DialogPanel,
  DialogTitle,
  Dialog as HeadlessDialog,
} from '@headlessui/react';
import { X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';

const SIZE_CLASSES = { small: 'max-w-md', medium: 'max-w-xl', large: 'max-w-4xl' };

/** The row of buttons, which stays visible while a long dialog scrolls. */
export function DialogActions({ children }) {
  return (
    <div className="sticky bottom-0 -mx-6 mt-2 -mb-5 flex flex-wrap justify-end gap-2 border-t border-divider bg-card px-6 py-4">
      {children}
    </div>
  );
}

/** Open while mounted, so that each opening starts from a fresh state. */
export default function Dialog({ title, description, size = 'medium', onClose, children }) {
  const { t } = useTranslation();
  return (
    <HeadlessDialog
      open
      onClose={() => onClose()}
      className="fixed inset-0 z-40 flex items-start justify-center p-4 pt-[8dvh]"
    >
      <DialogBackdrop className="fixed inset-0 bg-deep/50" />
      <DialogPanel
        className={`relative max-h-full w-full scroll-pb-20 overflow-y-auto rounded-2xl bg-card shadow-overlay motion-safe:animate-enter ${SIZE_CLASSES[size]}`}
      >
        <div className="flex flex-col gap-4 px-6 py-5">
          <div className="pr-8">
            <DialogTitle className="text-xl font-semibold wrap-anywhere">{title}</DialogTitle>
            {description && (
              <Description className="mt-1 wrap-anywhere text-secondary">{description}</Description>
            )}
          </div>
          {children}
        </div>
        <IconButton
          icon={X}
          label={t('actions.close')}
          onClick={() => onClose()}
          className="absolute top-4 right-4"
        />
      </DialogPanel>
    </HeadlessDialog>
  );
}
