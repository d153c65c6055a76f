import stocks from '../../../src/redux/films/stocks.json';
import { adviceFor, correctTime } from '../../../src/redux/photography';

const kinds = (stock, correctedSec) =>
  adviceFor(stock, { adjustedSec: correctedSec, correctedSec }).map(({ kind, pullPct }) =>
    pullPct ? `${kind} ${pullPct}` : kind,
  );

function builtIn(id, adjustedSec) {
  const stock = stocks.find(one => one.id === id);
  return adviceFor(stock, { adjustedSec, correctedSec: correctTime(stock, adjustedSec).seconds });
}

test.each([
  ['bw', 10, []],
  ['bw', 10.1, ['pull 10']],
  ['bw', 100, ['pull 10']],
  ['bw', 101, ['pull 20']],
  ['color_neg', 30, []],
  ['color_neg', 31, ['colorShift']],
  ['slide', 8, []],
  ['slide', 9, ['ccFilter']],
])('%s at %d s: %j', (type, seconds, expected) => {
  expect(kinds({ type }, seconds)).toEqual(expected);
});

test("a stock's own advice replaces the general rule", () => {
  const stock = { type: 'bw', advice: { pullPct: 15, colorNote: '' } };
  expect(kinds(stock, 200)).toEqual(['ownPull 15']);
  expect(kinds(stock, 1 / 125)).toEqual([]);
});

test("the maker's rows come first, and are keyed on the uncorrected time", () => {
  expect(builtIn('kodak-tri-x-400', 10)).toEqual([
    { kind: 'makerPull', pullPct: 20, maker: 'Kodak' },
    { kind: 'pull', pullPct: 10 },
  ]);
  expect(builtIn('fujifilm-velvia-50', 4)).toEqual([
    { kind: 'makerFilterIncluded', filter: '5M', maker: 'Fujifilm' },
  ]);
});

test('rows copied from the same emulsion name the maker who published them', () => {
  expect(builtIn('rollei-crossbird-200', 10)[0]).toEqual({
    kind: 'makerFilter',
    filter: 'CC075Y',
    maker: 'Agfa',
  });
});

test.each([
  'ilford-xp2-super',
  'kodak-bw400cn',
  'agfa-scala-200x',
  'foma-fomapan-r-100',
  'polaroid-type-55',
])('%s is not pulled', id => expect(builtIn(id, 600)).toEqual([]));
