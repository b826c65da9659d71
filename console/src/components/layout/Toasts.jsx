import { Portal } from '@headlessui/react';
import { CircleAlert, CircleCheck } from 'lucide-react';
// The default entry injects a <style> element, which the content security policy forbids.
import { useToaster } from 'react-hot-toast/headless';

const TOAST_OPTIONS = { success: { duration: 4_000 }, error: { duration: 8_000 } };

export default function Toasts() {
  const { toasts, handlers } = useToaster(TOAST_OPTIONS);
  return (
    <Portal>
      <div
        aria-live="polite"
        onMouseEnter={handlers.startPause}
        onMouseLeave={handlers.endPause}
        className="fixed bottom-6 left-1/2 z-50 flex w-max max-w-[min(28rem,90vw)] -translate-x-1/2 flex-col-reverse items-center gap-2"
      >
        {toasts
          .filter((toast) => toast.visible)
          .map(({ id, type, message }) => {
            const Icon = type === 'error' ? CircleAlert : CircleCheck;
            return (
              <p
                key={id}
                className={`flex items-center gap-3 rounded-xl px-4 py-3 font-medium wrap-anywhere text-white shadow-overlay motion-safe:animate-enter ${type === 'error' ? 'bg-danger-solid' : 'bg-deep'}`}
              >
                <Icon aria-hidden className="size-5 shrink-0" />
                {message}
              </p>
            );
          })}
      </div>
    </Portal>
  );
}
