import type { Partitioning } from '../../infrastructure/storage/tableDefinition';

/** Part of the storage format. */
const SEGMENT_RECORD_COUNT = 256;
const CONVERSATION_ID_PATTERN = /^[^/_]*/;

/** For records without user text or keys, whose id starts with a conversation id. */
export const INDEX_BY_CONVERSATION: Partitioning = {
  family: 'index',
  getPartitionKey: id => CONVERSATION_ID_PATTERN.exec(id)?.[0] ?? '',
};

/** For ids that end with `/<index>`. Consecutive records share a store, and a long sequence is spread over all. */
export const CONTENT_BY_SEGMENT: Partitioning = {
  family: 'content',
  getPartitionKey: id => id.slice(0, id.lastIndexOf('/')),
  getSegmentIndex: id =>
    Math.floor(
      Number(id.slice(id.lastIndexOf('/') + 1)) / SEGMENT_RECORD_COUNT,
    ),
};

/** A record whose id is a timeline id shares the store of that timeline's first entries. */
export const CONTENT_BY_ID: Partitioning = {
  family: 'content',
  getPartitionKey: id => id,
};
