import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { createStyles } from '../styles/theme';
import { Card, Column } from './Layout';

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function Skeleton({ width = '100%', height = 16 }) {
  return <Animated.View style={[useStyles().bar, PULSE, { width, height }]} />;
}

export function SkeletonCards({ count = 3 }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Skeleton width="45%" />
          <Skeleton height={36} />
          <Skeleton width="70%" />
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  bar: { borderRadius: radii.input, backgroundColor: colors.track },
}));
