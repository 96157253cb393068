export const TEST_PASSWORD = 'lift-with-kin';

export const TEST_LOGINS = [
  { name: 'Sam Rivera', email: 'sam@example.com', about: 'A beginner, three weeks in' },
  { name: 'Tomas Adeyemi', email: 'tomas@example.com', about: 'Advanced, a member since 2024' },
  { name: 'Ellie Brooks', email: 'ellie@example.com', about: 'Aged 17' },
  { name: 'Morgan Hale', email: 'morgan@example.com', about: 'A moderator' },
];
