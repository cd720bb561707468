import { HttpStatus } from '@nestjs/common';
import type { AxiosResponse } from 'axios';
import { decodeBuffer } from 'encoding-sniffer';
import { requestBytes } from '../../http-client/http-client.js';

const ACCEPTED_TYPES = 'application/rss+xml, application/atom+xml, application/xml, */*;q=0.5';
const NOT_MODIFIED_STATUS: number = HttpStatus.NOT_MODIFIED;
const ACCEPTED_STATUSES = [HttpStatus.OK, NOT_MODIFIED_STATUS];

interface CacheValidators {
  etag: string | null;
  lastModified: string | null;
}

interface FeedResponse {
  xml: string;
  validators: CacheValidators;
}

/** Returns null when the feed has not changed since the response that carried `validators`. */
export async function fetchFeed(
  url: string,
  validators: CacheValidators | undefined,
  signal: AbortSignal,
): Promise<FeedResponse | null> {
  const response = await requestBytes({
    url,
    signal,
    headers: {
      Accept: ACCEPTED_TYPES,
      'If-None-Match': validators?.etag,
      'If-Modified-Since': validators?.lastModified,
    },
    validateStatus: (status) => ACCEPTED_STATUSES.includes(status),
  });
  if (response.status === NOT_MODIFIED_STATUS) {
    return null;
  }
  const charset = getHeader(response, 'content-type')?.match(/charset="?([\w-]+)/i)?.[1];
  return {
    xml: decodeBuffer(response.data, {
      transportLayerEncodingLabel: charset,
      defaultEncoding: 'utf-8',
    }),
    validators: {
      etag: getHeader(response, 'etag'),
      lastModified: getHeader(response, 'last-modified'),
    },
  };
}

function getHeader(response: AxiosResponse, name: string): string | null {
  const value: unknown = response.headers[name];
  return typeof value === 'string' ? value : null;
}
