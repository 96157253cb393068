import { readGymFile } from '../csv';

const read = text => readGymFile(Buffer.from(text));
const GYM = {
  name: 'Körperformen',
  addressText: 'Seestraße 4, 13353 Berlin',
  lat: 52.5,
  lng: 13.4,
};

test.each([
  [
    'separate address columns',
    'name,street,housenumber,postcode,city,latitude,longitude\nKörperformen,Seestraße,4,13353,Berlin,52.5,13.4',
  ],
  [
    'semicolons and decimal commas',
    '\uFEFFsep=;\r\nName;Adresse;Lat;Lon\r\nKörperformen;Seestraße 4, 13353 Berlin;52,5;13,4\r\n',
  ],
  [
    'tabs, a title and empty rows',
    'Gyms, January\n\n LNG \t LAT \tGym_Name\tAddress\n\t\t\t\n13.4\t 52.5\t Körperformen \tSeestraße 4, 13353 Berlin\t\n\n',
  ],
])('%s give the same gym', (_form, text) => {
  expect(read(text)).toEqual([{ row: expect.any(Number), gym: GYM }]);
});

test('a row that can’t be used is named, with the cause', () => {
  expect(
    read('name,lat,lng\n,52,13\nIron Yard,,13\nIron Yard,52,181\nIron Yard,52,5,13,4'),
  ).toEqual([
    { row: 2, problem: 'It has no name.' },
    { row: 3, problem: expect.stringContaining('latitude') },
    { row: 4, problem: expect.stringContaining('longitude') },
    { row: 5, problem: expect.stringContaining('more cells') },
  ]);
});

test.each([
  [Buffer.from('name,lat,lng\nKörper,1,2', 'latin1'), /UTF-8/],
  ['name,town\nIron Yard,Leeds', /latitude and longitude/],
  ['name,lat,lng\n"Iron Yard,1,2\nPulse,3,4', /Row 2 is not valid CSV/],
])('a file that can’t be read says why', (content, cause) => {
  expect(() => read(content)).toThrow(cause);
});
