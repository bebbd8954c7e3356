import { mergeRegistry } from '../../bootstrap/registries/mergeRegistry';
import { createFormatterFactory } from '../notifications/describeNotification';
import * as payloadViews from './payloadViews';

export const createNotificationFormatter = createFormatterFactory(
  mergeRegistry(payloadViews),
);
