import { unescape } from 'node:querystring';
import { z } from 'zod';
import type { BucketConfig } from './serverConfig';

/** Stores without regions accept this one. */
const DEFAULT_REGION = 'us-east-1';

function isBucketUrl(text: string): boolean {
  const url = URL.parse(text);
  return (
    !!url?.username &&
    !!url.password &&
    /^https?:$/.test(url.protocol) &&
    /^\/[\w.-]+\/?(\?region=[\w-]+)?$/.test(
      url.pathname + url.search + url.hash,
    )
  );
}

export const bucketUrlSchema = z
  .string()
  .refine(
    isBucketUrl,
    'expected https://ACCESS_KEY:SECRET_KEY@HOST/BUCKET, with a percent-encoded secret key and an optional ?region=NAME',
  )
  .transform((text): BucketConfig => {
    const url = new URL(text);
    return {
      endpoint: url.origin,
      bucketName: url.pathname.replaceAll('/', ''),
      region: url.searchParams.get('region') ?? DEFAULT_REGION,
      credentials: {
        accessKeyId: unescape(url.username),
        secretAccessKey: unescape(url.password),
      },
    };
  });
