import { buildMissionRequest, buildStop } from '../../test/support/builders';
import { missionRequestSchema, type MissionRequest } from './missionRequest';

function getInvalidFields(overrides: Partial<MissionRequest>): string[] {
  const { error } = missionRequestSchema.safeParse(buildMissionRequest(overrides));
  return error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

describe('missionRequestSchema', () => {
  const pickup = buildStop({ lat: 50 });

  test('refuses a deadline that equals the earliest pickup', () => {
    expect(getInvalidFields({ earliestPickup: 1000, deadline: 1000 })).toEqual(['deadline']);
  });

  test('refuses stops that are 89 m apart', () => {
    expect(getInvalidFields({ pickup, drop: buildStop({ lat: 50.0008 }) })).toEqual(['drop']);
  });

  test('accepts stops that are 111 m apart', () => {
    expect(getInvalidFields({ pickup, drop: buildStop({ lat: 50.001 }) })).toEqual([]);
  });
});
