import { ProtocolError } from '@wardline/protocol';
import {
  NetworkError,
  SourceChangedError,
} from '../services/infrastructure/runtime/errors';
import { t } from './index';

const LIMIT_NAMES = [
  'codeRequestsPerDay',
  'controlEventsPerDay',
  'deletionHold',
  'groupCodeCreationsPerDay',
  'groupCodeGuessesPerHour',
  'groupCreationsPerDay',
  'joinRequestsPerDay',
  'libraryDisabled',
  'libraryEntriesPerDay',
  'libraryQuotaBytes',
  'maxCreatedGroupCount',
  'maxLibraryEntryCount',
  'maxProposalCount',
  'reportsPerDay',
  'smsCountries',
  'transferQuotaBytes',
  'transfersPerDay',
  'unlistedSubjects',
] as const;

/** Never returns an error's own message, which is written for developers. */
export function getErrorText(error: unknown): string {
  if (error instanceof ProtocolError) {
    const limitName = LIMIT_NAMES.find(
      name => name === error.details.limitName,
    );
    return limitName
      ? t(`errors.limits.${limitName}`)
      : t(`errors.codes.${error.code}`);
  }
  if (error instanceof SourceChangedError) {
    return t('forwarding.sourceChanged');
  }
  return error instanceof NetworkError
    ? t(`errors.network.${error.reason}`)
    : t('errors.unexpected');
}
