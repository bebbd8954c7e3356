import { useMutation } from '@tanstack/react-query';
import {
  type Availability,
  AVAILABILITY_STATUSES,
  hasErrorCode,
  HOUR_MS,
  type RouteRequest,
} from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useEffect, useState } from 'react';
import { AVAILABILITY_ICONS } from '../components/availability/availabilityIcons';
import { CoverPicker } from '../components/availability/CoverPicker';
import {
  EndTimeField,
  roundUpToTimeStep,
} from '../components/availability/EndTimeField';
import { OnCallFields } from '../components/availability/OnCallFields';
import { useAvailability } from '../components/availability/useAvailability';
import { useHandoverOffer } from '../components/handovers/useHandoverOffer';
import { showErrorIfClosed } from '../hooks/errorToasts';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import { closeSavedScreen } from '../navigation/routes/closeSavedScreen';
import type { MainScreenProps } from '../navigation/routes/types';
import {
  EMPTY_ON_CALL_DRAFT,
  parseOnCallDraft,
} from '../services/account/availability/onCallDraft';
import { Button, Card, FormPage, InlineError, Row, Sheet } from '../ui';

const DEFAULT_DURATION_MS = 8 * HOUR_MS;

export function AvailabilityScreen({
  navigation,
}: MainScreenProps<'Availability'>) {
  const { userId, profiles, serverClock } = useSession();
  const current = useAvailability(userId);
  const [initialValues] = useState(
    (): Availability =>
      current ?? {
        status: 'available',
        endsAt: roundUpToTimeStep(
          serverClock.getEstimateMs() + DEFAULT_DURATION_MS,
        ),
        cover: null,
      },
  );
  const offerHandover = useHandoverOffer();
  const [values, setValues] = useState(initialValues);
  const [isEndInPast, setIsEndInPast] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { status, endsAt, cover, onCall = EMPTY_ON_CALL_DRAFT } = values;
  const onCallResult = status === 'on_call' ? parseOnCallDraft(onCall) : null;
  const coverName = useLiveQuery(
    ({ names }) => cover && names.getPersonName(cover.userId),
    [cover],
  );
  const { mutate, reset, variables, isPending, isSuccess, error } = useMutation(
    {
      mutationFn: (input: RouteRequest<'setAvailability'> | null) =>
        input ? profiles.setAvailability(input) : profiles.clearAvailability(),
      onError: failure => showErrorIfClosed(navigation, failure),
    },
  );

  useDiscardGuard(
    !isSuccess && !isEqual(values, initialValues),
    t('availability.discardConfirmation', { returnObjects: true }),
  );
  // An effect, so that the guard is off when the screen closes.
  useEffect(() => {
    if (isSuccess) {
      closeSavedScreen(
        navigation,
        variables ? t('availability.saved') : t('availability.cleared'),
      );
      void offerHandover();
    }
  }, [isSuccess, navigation, offerHandover, variables]);

  function updateValues(changes: Partial<Availability>): void {
    setValues({ ...values, ...changes });
    if (error) {
      reset();
    }
    setIsEndInPast(false);
    setIsPickerOpen(false);
  }

  function describeError(failure: Error): string {
    return coverName && hasErrorCode(failure, 'recipient_unavailable')
      ? t('availability.unavailableCover', { name: coverName })
      : getErrorText(failure);
  }

  function saveAvailability(): void {
    if (endsAt <= serverClock.getEstimateMs()) {
      setIsEndInPast(true);
    } else {
      mutate({
        status,
        endsAt,
        coverUserId: cover?.userId ?? null,
        onCall: onCallResult?.data,
      });
    }
  }

  return (
    <FormPage
      background="grouped"
      headerTitle={t('availability.title')}
      description={t('availability.explanation')}
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError
            text={
              isEndInPast
                ? t('availability.endInPast')
                : error && describeError(error)
            }
          />
          <Button
            label={t('common.save')}
            isLoading={isPending && !!variables}
            isDisabled={(isPending && !variables) || !!onCallResult?.error}
            onPress={saveAvailability}
          />
        </>
      }
      testID="availability-screen"
    >
      <Card
        hasMargin={false}
        role="radiogroup"
        aria-label={t('availability.status')}
      >
        {AVAILABILITY_STATUSES.map(option => (
          <Row
            key={option}
            {...AVAILABILITY_ICONS[option]}
            title={t(`availability.statuses.${option}`)}
            control="radio"
            isChecked={option === status}
            onPress={() => updateValues({ status: option })}
          />
        ))}
      </Card>
      <EndTimeField
        endsAt={endsAt}
        onChange={timeMs => updateValues({ endsAt: timeMs })}
      />
      {status === 'on_call' && (
        <OnCallFields
          draft={onCall}
          onChange={draft => updateValues({ onCall: draft })}
        />
      )}
      <Card hasMargin={false}>
        <Row
          icon={UserRoundCheck}
          iconColor="blue"
          title={t('availability.cover')}
          subtitle={coverName ?? t('availability.noCover')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      {current && (
        <Button
          variant="dangerSecondary"
          label={t('availability.clear')}
          isLoading={isPending && !variables}
          isDisabled={isPending && !!variables}
          onPress={() => mutate(null)}
        />
      )}
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        label={t('availability.cover')}
        title={t('availability.cover')}
        background="grouped"
      >
        <CoverPicker
          cover={cover}
          onSelect={selected => updateValues({ cover: selected })}
        />
      </Sheet>
    </FormPage>
  );
}
