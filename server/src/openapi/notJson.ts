import type { FastifySchema } from 'fastify';
import { z } from 'zod';
import { IMAGE_TYPE } from '../catalogue/imageEncoding';

export const replyOf = (description: string, type: string, schema: z.ZodType = z.string()): object => ({
  description,
  content: { [type]: { schema } },
});

const page = { response: { 200: replyOf('A page', 'text/html') } };
const image = { response: { 200: replyOf('The image', IMAGE_TYPE, z.file()) } };
const redirect = { response: { 303: z.undefined() } };
const spreadsheetIn = { consumes: ['text/csv'], body: z.string() };
const spreadsheetOut = { response: { 200: replyOf('A spreadsheet', 'text/csv') } };
const bankForm = { consumes: ['application/x-www-form-urlencoded'], body: z.record(z.string(), z.string()) };

/** The routes whose bodies no schema describes. */
export const NOT_JSON: Record<string, FastifySchema> = {
  'GET /auth/unlock': page,
  'POST /auth/unlock': page,
  'GET /privacy': page,
  'GET /delete-account': page,
  'GET /staff/orders/:id/slip': page,
  'GET /prices/live': { response: { 101: z.undefined().describe('A WebSocket') } },
  'GET /images/:id': image,
  'GET /images/:id/thumb': image,
  'POST /staff/images': { consumes: ['application/octet-stream'], body: z.file() },
  'POST /staff/history': spreadsheetIn,
  'GET /staff/products.csv': spreadsheetOut,
  'POST /staff/products.csv': spreadsheetIn,
  'GET /staff/orders.csv': spreadsheetOut,
  'GET /pay/start/:id': page,
  'GET /pay/start/:id/web': page,
  'GET /pay/result': page,
  'POST /pay/callback': { ...bankForm, response: { 200: replyOf('Received', 'text/plain') } },
  'GET /pay/return': redirect,
  'POST /pay/return': { ...bankForm, ...redirect },
  'GET /pay/return/web': redirect,
  'POST /pay/return/web': { ...bankForm, ...redirect },
};
