import { polygonsOf, warningSchema } from '@disaster-warning/core';
import { decodeBuffer } from 'encoding-sniffer';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { parsed, Refusal } from '../errors';
import { readCap } from './cap';
import type { Message } from './message';

const LISTS = new Set(['info', 'area', 'polygon', 'circle', 'geocode', 'parameter', 'eventCode']);
const xml = new XMLParser({ removeNSPrefix: true, parseTagValue: false, htmlEntities: true, isArray: (name) => LISTS.has(name) });

const { shape } = warningSchema;
const handWrittenSchema = warningSchema
  .pick({ source: true, msgType: true, level: true, text: true, issuer: true, onset: true })
  .extend({
    sourceId: z.string().min(1).max(512),
    headline: z.string().trim().min(1),
    instruction: shape.instruction.default(null),
    postalCodes: shape.postalCodes.default([]),
    polygon: shape.polygon.default(null),
    expires: shape.expires.default(null),
  });

function readJson(content: unknown): Message {
  const { sourceId, headline, text, instruction, polygon, postalCodes, ...rest } = parsed(handWrittenSchema, content);
  const texts = { headline, text, instruction };
  const area = { polygons: polygon ? polygonsOf(polygon) : [], keys: [], postalCodes: [...new Set(postalCodes)] };
  const times = {
    sent: new Date().toISOString(),
    onset: new Date(rest.onset).toISOString(),
    expires: rest.expires && new Date(rest.expires).toISOString(),
  };
  return { ...rest, ...times, identifier: sourceId, references: [], texts: { de: texts, en: texts }, area };
}

function wellFormed<Content>(format: string, parse: () => Content) {
  try {
    return parse();
  } catch (error) {
    throw new Refusal('invalid', `body: is not well-formed ${format}: ${(error as Error).message}`, 'body');
  }
}

/** Reads CAP XML or JSON as an operator saved it. */
export function readPublished(bytes: Buffer): Message {
  const content = decodeBuffer(bytes, { defaultEncoding: 'utf-8' }).trim();
  if (!content.startsWith('<')) return readJson(wellFormed('JSON', () => JSON.parse(content)));
  if (/<!DOCTYPE/i.test(content)) throw new Refusal('invalid', 'body: must not have a DOCTYPE', 'body');
  const message = readCap(wellFormed('XML', () => xml.parse(content, true)).alert);
  if (!message)
    throw new Refusal('invalid', 'status: only messages with status Actual and scope Public are shown, and no tests', 'status');
  return message;
}
