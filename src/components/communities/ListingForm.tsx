import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  type ListingInput,
  MAX_GROUP_TITLE_LENGTH,
  MAX_LISTING_DESCRIPTION_LENGTH,
  MAX_PROFILE_FIELD_LENGTH,
} from '@wardline/protocol';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Compass from 'lucide-react-native/icons/compass';
import Languages from 'lucide-react-native/icons/languages';
import { useEffect, useEffectEvent, useState } from 'react';
import { showErrorIfClosed } from '../../hooks/errorToasts';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { getTextLanguage, t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import { getLanguageName } from '../../i18n/languageNames';
import {
  type ListingTextField,
  parseListingForm,
} from '../../services/features/communities/listingForm';
import { createThemedStyles } from '../../theme';
import { Button, Card, FormPage, InlineError, Row, TextField } from '../../ui';
import { LanguageSheet } from './LanguageSheet';
import { LISTINGS_QUERY_KEY } from './useListings';

const EMPTY_LISTING: Omit<ListingInput, 'language'> = {
  name: '',
  specialty: '',
  description: '',
  isVerifiedOnly: false,
  isListed: true,
};

interface ListingFormProps {
  title: string;
  submitLabel: string;
  initialValues?: ListingInput;
  saveListing: (listing: ListingInput) => Promise<void>;
  onDidSave: () => void;
}

export function ListingForm({
  title,
  submitLabel,
  initialValues = { ...EMPTY_LISTING, language: getTextLanguage() },
  saveListing,
  onDidSave,
}: ListingFormProps) {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  const [changes, setChanges] = useState<Partial<ListingInput> | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: saveListing,
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: [LISTINGS_QUERY_KEY] }),
    onError: failure => showErrorIfClosed(navigation, failure),
  });
  const values = { ...initialValues, ...changes };
  const { listing, errors } = parseListingForm(values);
  const updateValues = (newValues: Partial<ListingInput>) =>
    setChanges({ ...changes, ...newValues });

  useDiscardGuard(
    changes !== null && !isSuccess,
    t('communities.form.discardConfirmation', { returnObjects: true }),
  );

  // An effect, so that the guard is off when the screen closes.
  const closeScreen = useEffectEvent(onDidSave);
  useEffect(() => {
    if (isSuccess && isFocused) {
      closeScreen();
    }
  }, [isFocused, isSuccess]);

  function submitListing(): void {
    setHasSubmitted(true);
    if (listing) {
      mutate(listing);
    }
  }

  const renderField = (field: ListingTextField, limit: number) => (
    <TextField
      label={t(`communities.form.labels.${field}`)}
      value={values[field]}
      error={
        errors[field] === 'too_long'
          ? t('common.tooLong', { limit })
          : errors[field] && hasSubmitted
            ? t(`communities.form.required.${field}`)
            : null
      }
      multiline={field === 'description'}
      onChangeText={text => updateValues({ [field]: text })}
      inputStyle={field === 'description' && styles.multilineInput}
    />
  );

  return (
    <FormPage
      headerTitle={title}
      description={t('communities.form.description')}
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError
            text={
              hasSubmitted && !listing
                ? t('caseForm.checkFields')
                : error && getErrorText(error)
            }
          />
          <Button
            label={submitLabel}
            isLoading={isPending}
            onPress={submitListing}
          />
        </>
      }
      testID="listing-form"
    >
      {renderField('name', MAX_GROUP_TITLE_LENGTH)}
      {renderField('specialty', MAX_PROFILE_FIELD_LENGTH)}
      {renderField('description', MAX_LISTING_DESCRIPTION_LENGTH)}
      <Card hasMargin={false}>
        <Row
          icon={Languages}
          iconColor="blue"
          title={t('communities.form.labels.language')}
          value={getLanguageName(values.language)}
          onPress={() => setIsSheetOpen(true)}
        />
        <Row
          icon={BadgeCheck}
          iconColor="green"
          title={t('communities.verifiedOnly')}
          subtitle={t('communities.form.verifiedOnlySubtitle')}
          control="switch"
          isChecked={values.isVerifiedOnly}
          onPress={() =>
            updateValues({ isVerifiedOnly: !values.isVerifiedOnly })
          }
        />
        <Row
          icon={Compass}
          iconColor="violet"
          title={t('communities.form.listed')}
          subtitle={t('communities.form.listedSubtitle')}
          control="switch"
          isChecked={values.isListed}
          onPress={() => updateValues({ isListed: !values.isListed })}
        />
      </Card>
      <LanguageSheet
        isOpen={isSheetOpen}
        selectedLanguage={values.language}
        onSelect={language => updateValues({ language })}
        onClose={() => setIsSheetOpen(false)}
      />
    </FormPage>
  );
}

const useStyles = createThemedStyles(() => ({
  multilineInput: { minHeight: 74, fieldSizing: 'content' },
}));
