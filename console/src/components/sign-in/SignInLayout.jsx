import { useTranslation } from 'react-i18next';
import Brand from '../layout/Brand';
import LanguageSelect from '../layout/LanguageSelect';

export default function SignInLayout({ children }) {
  const { t } = useTranslation('signIn');
  return (
    <main className="flex min-h-dvh flex-col items-center pb-8">
      <div className="relative flex h-[42dvh] min-h-60 w-full flex-col items-center justify-center gap-2 bg-primary pb-20">
        <svg
          aria-hidden
          viewBox="0 0 1440 160"
          preserveAspectRatio="none"
          className="absolute bottom-0 h-2/5 w-full"
        >
          <path
            className="fill-white/10"
            d="M0 160V90l130-60 110 55L400 0l170 100 150-45 160 50L1060 10l150 75 110-45 120 50v70z"
          />
          <path
            className="fill-deep/25"
            d="M0 160v-35l200-55 170 60 210-40 220 50 240-65 200 55 200-35v65z"
          />
        </svg>
        <div className="scale-125">
          <Brand />
        </div>
        <p className="mt-1 text-base text-white">{t('tagline')}</p>
      </div>
      <div className="relative -mt-20 mb-4 w-[min(26rem,100%-2rem)] rounded-2xl bg-card p-8 shadow-overlay">
        {children}
      </div>
      <LanguageSelect />
    </main>
  );
}
