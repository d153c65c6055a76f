import { searchFilms, selectFilmIndex } from '../../../src/redux/films/search';
import { sampleFilm } from '../../support/sampleData';

const custom = { ...sampleFilm(1), name: 'Été test', maker: '' };
const index = selectFilmIndex({ films: [custom] });

const search = (query, options) => searchFilms(index, { query, kind: 'all', ...options });
const ids = items => items.filter(item => item.film).map(({ film }) => film.id);

test.each([
  ['trix', ['kodak-tri-x-400', 'kodak-tri-x-320']],
  ['TRI X 400', ['kodak-tri-x-400']],
  ['hp5+', ['ilford-hp5-plus']],
  ['ＨＰ５', ['ilford-hp5-plus']],
  ['hp 5 ilford', ['ilford-hp5-plus']],
  ['RVP', ['fujifilm-velvia-50', 'fujifilm-velvia-100', 'fujifilm-velvia-100f']],
  ['fuji provia 100f', ['fujifilm-provia-100f']],
  ['ete', [custom.id]],
  ['(', expect.any(Array)],
  ['no such film', []],
])('%s', (query, expected) => expect(ids(search(query))).toEqual(expected));

test('the filters part built-in from custom stocks', () => {
  expect(ids(search('', { kind: 'custom' }))).toEqual([custom.id]);
  expect(ids(search('', { kind: 'builtIn' }))).toHaveLength(224);
});

test('the last used film is on top, once, and each maker has one heading', () => {
  const items = search('', { lastUsedId: 'ilford-hp5-plus' });
  const makers = items.filter(({ heading }) => heading === 'maker').map(({ maker }) => maker);
  expect(items[0].heading).toBe('lastUsed');
  expect(ids(items).lastIndexOf('ilford-hp5-plus')).toBe(0);
  expect(new Set(makers).size).toBe(makers.length);
  expect(makers).toHaveLength(25);
});
