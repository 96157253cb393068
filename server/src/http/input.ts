import { promisify } from 'node:util';
import { LIMITS, type Route } from '@liftkin/domain';
import { isPlainObject } from 'es-toolkit';
import { json, type Request, type Response } from 'express';
import multer from 'multer';
import { errorCode } from '../failures';
import { invalidField, Refusal } from '../refusal';

const BODY_KILOBYTES = 32;

const readJson = promisify(json({ limit: `${BODY_KILOBYTES}kb` }));

const uploads = multer({
  limits: { fileSize: LIMITS.photo.megabytes * 2 ** 20, files: 1, fields: 0 },
});

async function readUpload(field: string, request: Request, response: Response) {
  await promisify(uploads.single(field))(request, response).catch((error: unknown) => {
    throw errorCode(error) === 'LIMIT_FILE_SIZE'
      ? invalidField(field, `Choose a photo of up to ${LIMITS.photo.megabytes} MB.`, 'too_large')
      : invalidField(field, `Send one file, in a multipart field named “${field}”.`);
  });

  return { [field]: request.file?.buffer };
}

async function readBody(request: Request, response: Response) {
  const notAnObject = () => new Refusal('invalid', 'The request’s body must be a JSON object.');

  await readJson(request, response).catch((error: { status?: number }) => {
    throw error.status === 413
      ? new Refusal('too_large', `A request can hold up to ${BODY_KILOBYTES} KB.`)
      : notAnObject();
  });

  const body: unknown = request.body ?? {};
  if (!isPlainObject(body)) throw notAnObject();
  return body;
}

/** Gathers a route's flat input from wherever its parts travel. */
export async function readInput({ method, upload }: Route, request: Request, response: Response) {
  if (upload) return readUpload(upload, request, response);

  const query = method === 'GET' || method === 'DELETE' ? request.query : {};
  const body = method === 'GET' ? {} : await readBody(request, response);

  return { ...query, ...body, ...request.params };
}
