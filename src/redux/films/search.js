import { createSelector } from '@reduxjs/toolkit';
import { selectAllFilms } from './slice';

const IGNORED = /[\s\u0300-\u036f\u2010-\u2015\-_.'’]/g;

const squash = text =>
  text.normalize('NFKD').toLowerCase().replace(/\+/g, 'plus').replace(IGNORED, '');

function indexEntry(film) {
  const names = [film.name, ...(film.aliases ?? [])];
  const spellings = names.map(name => squash(`${film.maker}${name}`));
  return { film, group: squash(film.maker), text: [...spellings, film.iso ?? ''].join('\n') };
}

const byGroup = (a, b) => Number(a.group > b.group) - Number(a.group < b.group);

export const selectFilmIndex = createSelector(selectAllFilms, films =>
  films.map(indexEntry).sort(byGroup),
);

const KINDS = { all: () => true, builtIn: film => film.builtIn, custom: film => !film.builtIn };

export const FILM_KINDS = Object.keys(KINDS);

function matching(index, query) {
  const phrase = squash(query);
  const exact = index.filter(({ text }) => text.includes(phrase));
  if (exact.length) return exact;
  // Word by word is the second try: "tri x" would otherwise also find every name with an x.
  const words = query.split(/\s+/).map(squash);
  return index.filter(({ text }) => words.every(word => text.includes(word)));
}

/** List items: {heading: 'lastUsed'}, {heading: 'maker', maker} and {film}. */
export function searchFilms(index, { query, kind, lastUsedId }) {
  const found = matching(
    index.filter(({ film }) => KINDS[kind](film)),
    query,
  );
  const lastUsed = found.find(({ film }) => film.id === lastUsedId);
  const items = lastUsed ? [{ heading: 'lastUsed' }, lastUsed] : [];
  let group = null;
  for (const entry of found.filter(other => other !== lastUsed)) {
    if (entry.group !== group) items.push({ heading: 'maker', maker: entry.film.maker });
    group = entry.group;
    items.push(entry);
  }
  return items;
}
