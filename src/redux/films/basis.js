/** Where the figures in use come from. A curve that stands in for the maker's is an estimate. */
export function basisOf(film) {
  if (!film.builtIn) return 'custom';
  return film.estimate || film.basis === 'community' ? 'estimate' : film.basis;
}
