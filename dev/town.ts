import { EARTH_RADIUS_M, radians, type Position } from '@liftkin/domain';

/** The middle of Aldermere, the invented town that development takes place in. */
export const TOWN_CENTRE: Position = { lat: 52.704, lng: -1.562 };

const METRES_PER_DEGREE = radians(EARTH_RADIUS_M);

export function offset(from: Position, northM: number, eastM = 0): Position {
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lng: from.lng + eastM / (METRES_PER_DEGREE * Math.cos(radians(from.lat))),
  };
}

const gym = (name: string, addressText: string, northM: number, eastM: number) => ({
  name,
  addressText,
  ...offset(TOWN_CENTRE, northM, eastM),
});

export const GYMS = {
  northside: gym('Northside Barbell', '14 Tanner’s Row', 0, 0),
  pulseMarket: gym('Pulse 24', '2 Market Square', -150, 170),
  foundry: gym('The Foundry', 'Arch 9, Viaduct Lane', 420, -610),
  leisure: gym('Aldermere Leisure Centre', 'Victoria Park, Bath Road', -980, 540),
  chalk: gym('Chalk & Iron', '31 Ropewalk', 1250, 880),
  boathouse: gym('Boathouse Fitness', 'The Wharf, Canal Street', -700, -1750),
  campus: gym('College Sports Hall', 'Aldermere College, Beacon Hill', 2300, -400),
  kestrel: gym('Kestrel Weightlifting Club', 'Unit 4, Brickfield Estate', -2650, 1500),
  pulseRetail: gym('Pulse 24', 'Eastgate Retail Park', 500, 3700),
  loft: gym('The Movement Loft', '8a Orchard Street', 3600, 2500),
  harriers: gym('Harriers Track & Gym', 'Long Meadow, Mill Lane', -4300, -3900),
  barn: gym('The Strength Barn', 'Home Farm, Little Alder', 6200, -4700),
};

export type GymKey = keyof typeof GYMS;
