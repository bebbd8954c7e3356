import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { AppText } from '../../ui';
import { CardHeading } from './CardHeading';

interface ConclusionBodyProps {
  isStale?: boolean;
  children: ReactNode;
}

export function ConclusionBody({ isStale, children }: ConclusionBodyProps) {
  return (
    <>
      <CardHeading
        icon={isStale ? TriangleAlert : CircleCheck}
        label={isStale ? t('cases.staleConclusion') : t('cases.conclusion')}
        tone={isStale ? 'warning' : 'success'}
      />
      {children}
      {isStale && (
        <AppText variant="caption" tone="secondary">
          {t('cases.staleConclusionNote')}
        </AppText>
      )}
    </>
  );
}
