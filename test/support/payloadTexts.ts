import { mergeRegistry } from '../../src/bootstrap/registries/mergeRegistry';
import * as registry from '../../src/components/app/payloadTexts';

export const payloadTexts = mergeRegistry(registry);
