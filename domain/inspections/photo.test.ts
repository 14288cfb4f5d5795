import { CHECKLIST_ANGLES, EXTERIOR_ANGLES, getSessionAngles } from './photo';

test('a new inspection covers every angle in walking order', () => {
  expect(getSessionAngles('front', [])).toEqual(CHECKLIST_ANGLES);
});

test('a session that starts at the rear finishes the walk before the cabin', () => {
  expect(getSessionAngles('rear', ['right', 'front_right', 'front_left', 'left'])).toEqual([
    'rear',
    'rear_right',
    'front',
    'rear_left',
    'dashboard',
    'interior',
  ]);
});

test('angles that have a photo are left out', () => {
  expect(getSessionAngles('dashboard', EXTERIOR_ANGLES)).toEqual(['dashboard', 'interior']);
});

test('a retake covers only its own angle', () => {
  expect(getSessionAngles('left', ['left'])).toEqual(['left']);
});
