import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { caseText } from '../../i18n/cases';
import { CardHeading } from './CardHeading';

export function ConclusionBody({ children }: { children: ReactNode }) {
  return (
    <>
      <CardHeading
        icon={CircleCheck}
        label={caseText.conclusion}
        tone="success"
      />
      {children}
    </>
  );
}
