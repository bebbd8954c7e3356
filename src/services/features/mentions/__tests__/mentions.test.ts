import {
  findMentionQuery,
  insertMention,
  resolveMentionedUserIds,
  suggestMentions,
} from '../mentions';

const PEOPLE = [
  { userId: 'ann', fullName: 'Ann Lee' },
  { userId: 'annJones', fullName: 'Ann Lee-Jones' },
  { userId: 'carol', fullName: 'Carol Núñez' },
  { userId: 'firstSam', fullName: 'Sam O’Brien' },
  { userId: 'secondSam', fullName: 'Sam O’Brien' },
  { userId: 'priya', fullName: 'Dr. Priya Rao' },
  { userId: 'wang', fullName: '王伟' },
];

const isKnownName = name => ['Carol Smith', 'Carol O’Neill'].includes(name);

test.each([
  ['@carol nunez, bed 4?', [], ['carol']],
  ['(@Ann Lee-Jones) and @Ann Lee', [], ['annJones', 'ann']],
  ['@Ann Leek', [], []],
  ['mail@Ann Lee', [], []],
  ['@Ann Le', ['ann'], []],
  ['@Carol Núñe', [], ['carol']],
  ['@Sam O’Brien', ['secondSam'], ['secondSam']],
  ["@Sam O'Brien", [], ['firstSam', 'secondSam']],
  ['请@王伟看一下', [], ['wang']],
  ['@Carol', [], ['carol']],
  ['@carol, please', [], ['carol']],
  ['@Carol please review', [], ['carol']],
  ['@Carol Please review', [], ['carol']],
  ['@Carol Potassium is 6.8', [], ['carol']],
  ['@Carol BP is 80/40', [], ['carol']],
  ['@Carol I’m on my way', [], ['carol']],
  ['@Carol Bed 4 is worse', [], ['carol']],
  ['@Priya please', [], ['priya']],
  ['@Dr. on call', [], []],
  ['@Ann please', [], []],
  ['@Sam please', ['firstSam'], []],
  ['@Caroline', [], []],
  ['@Carol-Anne', [], []],
  ['@Carol Smith please', [], []],
  ['@Carol O’Neill please', [], []],
  ['@Carol Núñez-Smith 2.5 mg', [], []],
  ['@carol nunez\u2011smith', [], []],
  ['@Carol Núñez - bed 4', [], ['carol']],
  ['@Carol Núñez—bed 4', [], ['carol']],
])('resolves the mentions in %j', (text, selectedUserIds, expectedUserIds) => {
  expect(
    resolveMentionedUserIds(text, PEOPLE, selectedUserIds, isKnownName),
  ).toEqual(expectedUserIds);
});

test('completes a mention in the middle of the text', () => {
  const text = 'Ask @ca about bed 4';
  expect(
    insertMention(
      text,
      findMentionQuery('Ask @c about bed 4', text),
      'Carol Núñez',
    ),
  ).toBe('Ask @Carol Núñez about bed 4');
});

test.each(['ann@ward', 'Saline @ 125 ml/h', '@Ann\nBed 4', 'No marker'])(
  'finds no query in %j',
  text => {
    expect(findMentionQuery('', text)).toBeNull();
  },
);

test.each([
  ['NUN', ['carol']],
  ['jones', ['annJones']],
  ['obr', ['firstSam', 'secondSam']],
  ['rol', []],
  ['Carol Núñez ', []],
])('suggests people for %j', (query, expectedUserIds) => {
  expect(suggestMentions(PEOPLE, query).map(person => person.userId)).toEqual(
    expectedUserIds,
  );
});
