import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { t } from '../../i18n';
import { AppText } from '../../ui';
import { CardHeading } from '../message/CardHeading';
import { TextBody } from '../message/TextBody';
import type { BodyProps } from '../payloads/payloadView';

export function ConclusionBody(props: BodyProps<'conclusion'>) {
  const { text, isStale } = props.message.content;
  return (
    <>
      <CardHeading
        icon={isStale ? TriangleAlert : CircleCheck}
        label={isStale ? t('cases.staleConclusion') : t('cases.conclusion')}
        tone={isStale ? 'warning' : 'success'}
      />
      <TextBody {...props} text={text} />
      {isStale && (
        <AppText variant="caption" tone="secondary">
          {t('cases.staleConclusionNote')}
        </AppText>
      )}
    </>
  );
}
