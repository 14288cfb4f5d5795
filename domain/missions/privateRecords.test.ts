import { buildPhoto } from '@/test/support/builders';
import { buildCompleteRecords, buildProblemEvent } from '@/test/support/missionBuilders';
import { buildEventFields } from '@/test/support/missionDetailBuilders';
import { omitPrivateRecords } from './privateRecords';

test('omitPrivateRecords keeps a problem’s type, without its note, reply or photo', () => {
  const records = buildCompleteRecords({
    events: [
      buildProblemEvent(),
      { ...buildEventFields('Agreed.'), type: 'problem_replied', problemId: 'problem-1' },
    ],
    photos: [buildPhoto({ angle: 'problem', missionEventId: 'problem-1' })],
  });

  expect(omitPrivateRecords(records)).toMatchObject({
    events: [{ problemType: 'breakdown', reason: '' }],
    photos: [],
  });
});
