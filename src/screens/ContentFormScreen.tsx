import { usePayloadViews } from '../components/payloads/usePayloadViews';
import type { MainScreenProps } from '../navigation/routes/types';
import { assertDefined } from '../services/infrastructure/runtime/errors';
import { getTimelineId } from '../services/messaging/model/refs';

export function ContentFormScreen({
  navigation,
  route,
}: MainScreenProps<'ContentForm'>) {
  const { kind, timeline } = route.params;
  const { Page } = assertDefined(
    usePayloadViews()[kind].form,
    `form of kind=${kind}`,
  );
  // `navigate` can give this route another timeline. No input may carry over to it.
  return (
    <Page
      key={getTimelineId(timeline)}
      timeline={timeline}
      onBack={navigation.goBack}
    />
  );
}
