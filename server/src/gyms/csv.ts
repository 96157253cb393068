import { fieldErrors, routes } from '@liftkin/domain';
import { compact, mapValues } from 'es-toolkit';
import Papa from 'papaparse';
import type { NewGym } from './add';
import { searchNameOf } from './names';

/** Each column's usual headers, best first, without case, accents, spaces or punctuation. */
const HEADERS = {
  name: ['name', 'gymname', 'gym', 'title', 'studio', 'club', 'nom', 'nombre'],
  lat: ['latitude', 'lat', 'breitengrad', 'y'],
  lng: ['longitude', 'lng', 'lon', 'long', 'langengrad', 'x'],
  address: ['addresstext', 'address', 'fulladdress', 'streetaddress', 'adresse'],
  street: ['street', 'addrstreet', 'streetname', 'strasse'],
  number: ['housenumber', 'addrhousenumber', 'streetnumber', 'hausnummer'],
  postcode: ['postcode', 'addrpostcode', 'postalcode', 'zip', 'zipcode', 'plz'],
  city: ['city', 'addrcity', 'town', 'ort', 'stadt'],
};

type Cells = Record<keyof typeof HEADERS, string>;

const SEPARATORS = [',', ';', '\t', '|'];

export type GymLine = { row: number } & ({ gym: NewGym } | { problem: string });

/** Where each column is in a row of headers, or -1. */
function findColumns(row: string[]) {
  const headers = row.map(header => searchNameOf(header).replaceAll('_', ''));

  return mapValues(
    HEADERS,
    usual => usual.map(header => headers.indexOf(header)).find(place => place >= 0) ?? -1,
  );
}

function isHeaderRow(row: string[]) {
  const { name, lat, lng } = findColumns(row);

  return Math.min(name, lat, lng) >= 0;
}

/** No coordinate reaches a thousand, so a comma can only be a decimal one. */
function degrees(cell: string) {
  const number = cell.replace(',', '.').replace('−', '-');

  return number === '' ? NaN : Number(number);
}

function readGym({ name, lat, lng, address, street, number, postcode, city }: Cells) {
  if (!name) return { problem: 'It has no name.' };

  const parts = [`${street} ${number}`, `${postcode} ${city}`].map(part => part.trim());
  const addressText = address || compact(parts).join(', ');
  const { data, error } = routes.addGym.input.safeParse({
    name,
    addressText,
    lat: degrees(lat),
    lng: degrees(lng),
  });
  if (!error) return { gym: data };

  return {
    problem: Object.entries(fieldErrors(error))
      .map(([field, message]) => `Its ${field} is unusable. ${message}`)
      .join(' '),
  };
}

function decode(bytes: Uint8Array) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error('The file is not UTF-8 text. Save it as “CSV UTF-8” and try again.');
  }
}

/** The separator is the one with which a row of headers appears. Rows above that are titles. */
function findTable(text: string) {
  for (const delimiter of SEPARATORS) {
    const { data: rows, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
      delimiter,
      newline: '\n',
    });
    const header = rows.find(isHeaderRow);
    if (!header) continue;

    const [fault] = errors;
    if (fault) throw new Error(`Row ${(fault.row ?? 0) + 1} is not valid CSV. ${fault.message}.`);

    return { rows, header };
  }

  throw new Error('No row names the columns. Add headers for name, latitude and longitude.');
}

export function readGymFile(bytes: Uint8Array): GymLine[] {
  const { rows, header } = findTable(decode(bytes));
  const columns = findColumns(header);
  const start = rows.indexOf(header) + 1;

  return rows.slice(start).flatMap((untrimmed, index) => {
    const row = start + index + 1;
    const cells = untrimmed.map(cell => cell.trim());
    if (!cells.some(Boolean)) return [];

    if (cells.slice(header.length).some(Boolean)) {
      return {
        row,
        problem:
          'It has more cells than there are headers. Put quotes round any value with a separator in it.',
      };
    }

    return { row, ...readGym(mapValues(columns, place => cells[place] ?? '')) };
  });
}
