import type { TeachingCase } from '@wardline/protocol/payloads/teachingLibrary';
import { View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useScreenCaptureBlock } from '../../hooks/useScreenCaptureBlock';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { t } from '../../i18n';
import { SBAR_FIELDS } from '../../services/features/cases/caseForm';
import type { EntryView } from '../../services/features/teachingLibrary/teachingLibrary';
import { createThemedStyles, pressScales } from '../../theme';
import { AppText, Card, Notice, PressableScale, Spinner } from '../../ui';
import { CaseSection } from '../cases/CaseSection';
import { CaseTags } from '../cases/CaseTags';
import { RetryNotice } from '../contacts/RetryNotice';
import { formatPhotoPosition } from '../photos/formatPhotoPosition';
import { JpegImage } from '../photos/JpegImage';
import { EntryPills } from './EntryPills';
import { useTeachingPhotoQuery } from './useTeachingCases';

interface TeachingCaseProps {
  entry: EntryView;
  teachingCase: TeachingCase;
}

function TeachingPhoto({
  entry,
  teachingCase,
  photoIndex,
  aspectRatio,
}: TeachingCaseProps & { photoIndex: number; aspectRatio: number }) {
  const { conversationId, entryId } = entry;
  const styles = useStyles();
  const navigation = useMainNavigation();
  const {
    data: jpeg,
    error,
    refetch,
  } = useTeachingPhotoQuery(entry, teachingCase, photoIndex);
  useScreenCaptureBlock(true);
  return error ? (
    <RetryNotice error={error} onRetry={refetch} hasMargin={false} />
  ) : (
    <PressableScale
      aria-label={formatPhotoPosition(photoIndex, teachingCase.photos.length)}
      disabled={!jpeg}
      pressedScale={pressScales.card}
      onPress={() =>
        navigation.navigate('TeachingPhoto', {
          conversationId,
          entryId,
          photoIndex,
        })
      }
      style={[styles.photo, { aspectRatio: Math.max(1, aspectRatio) }]}
    >
      {jpeg ? <JpegImage jpeg={jpeg} resizeMode="contain" /> : <Spinner />}
    </PressableScale>
  );
}

function PollTotals({
  question,
  options,
  voterCount,
}: TeachingCase['polls'][number]) {
  const styles = useStyles();
  return (
    <Card isPadded style={styles.poll}>
      <AppText variant="listTitle">{question}</AppText>
      {options.map(({ text, voteCount }, optionIndex) => (
        <View key={optionIndex} style={styles.option}>
          <AppText style={styles.optionText}>{text}</AppText>
          <AppText weight="600" hasTabularNumerals>
            {t('teachingLibrary.pollVotes', { count: voteCount })}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" tone="secondary">
        {t('common.voterCount', { count: voterCount })}
      </AppText>
    </Card>
  );
}

/** The conclusion is last, so that a learner can consider the case first. */
export function TeachingCaseCard({ entry, teachingCase }: TeachingCaseProps) {
  const { details, photos, polls, conclusion, consentConfirmedAt } =
    teachingCase;
  const { authorId } = entry;
  const styles = useStyles();
  const date = useDateFormatter().formatDayLabel(
    consentConfirmedAt,
    useStartOfToday(),
  );
  const name = useLiveQuery(
    ({ names, profiles }) =>
      profiles.getProfile(authorId)
        ? names.getPersonName(authorId)
        : t('teachingLibrary.formerMember'),
    [authorId],
  );
  return (
    <>
      <Card isPadded style={styles.card}>
        <View style={styles.identity}>
          <EntryPills entry={entry} />
          <AppText role="heading" aria-level={2} variant="title">
            {details.title}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {t('teachingLibrary.byline', { name, date })}
          </AppText>
        </View>
        {(['question', ...SBAR_FIELDS] as const).map(field => (
          <CaseSection
            key={field}
            label={t(`cases.fields.${field}`)}
            text={details[field]}
          />
        ))}
        {photos.map(({ width, height }, photoIndex) => (
          <TeachingPhoto
            key={photoIndex}
            entry={entry}
            teachingCase={teachingCase}
            photoIndex={photoIndex}
            aspectRatio={width / height}
          />
        ))}
        <CaseTags tags={details.tags} />
      </Card>
      {polls.map((poll, pollIndex) => (
        <PollTotals key={pollIndex} {...poll} />
      ))}
      <Card isPadded style={styles.card}>
        {entry.isOutdated && (
          <Notice tone="warning" text={t('teachingLibrary.outdatedNote')} />
        )}
        <CaseSection
          label={t('cases.conclusion')}
          text={conclusion}
          tone="success"
        />
        <AppText variant="caption" tone="secondary">
          {t('teachingLibrary.consentNote')}
        </AppText>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  card: { gap: spacing.md },
  identity: { gap: spacing.xs },
  poll: { gap: spacing.sm },
  option: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  optionText: { flexGrow: 1, flexShrink: 1 },
  photo: {
    width: '100%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.photo,
    overflow: 'hidden',
    backgroundColor: colors.controlFill,
  },
}));
