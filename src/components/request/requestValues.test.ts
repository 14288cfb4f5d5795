import { buildMission, buildStop } from '@/test/support/builders';
import { createRepeatRequest, createRequest } from './requestValues';

test('a request defaults to the next day’s office hours', () => {
  const wednesdayEvening = new Date(2027, 0, 13, 22).getTime();

  expect(createRequest({}, wednesdayEvening)).toMatchObject({
    earliestPickup: new Date(2027, 0, 14, 9).getTime(),
    deadline: new Date(2027, 0, 14, 17).getTime(),
  });
});

test('a request made on a Friday defaults to Monday', () => {
  const friday = new Date(2027, 0, 15, 10).getTime();

  expect(createRequest({}, friday).earliestPickup).toBe(new Date(2027, 0, 18, 9).getTime());
});

test('a repeat request drops the earlier order’s client reference', () => {
  const mission = buildMission({ clientReference: 'PO-88' });

  expect(createRepeatRequest(mission).clientReference).toBeNull();
});

test('default times are local to their stop', () => {
  const pickup = buildStop({ lat: 40.71, lng: -74.01 });
  const wednesdayNoon = new Date(2027, 0, 13, 12).getTime();

  expect(createRequest({ pickup }, wednesdayNoon).earliestPickup).toBe(
    Date.parse('2027-01-14T09:00-05:00'),
  );
});
